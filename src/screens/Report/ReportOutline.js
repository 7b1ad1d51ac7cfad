import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { EnglishLine } from '../../components/EnglishLine';
import { ListRow } from '../../components/ListRow';
import { Fill, Row } from '../../components/Flex';
import { strings } from '../../i18n/strings';
import { PageThumbnail } from './PageThumbnail';

const { ar, en } = strings.report;

const Summary = styled(Row)`
  gap: 16px;
  padding: 16px;
`;

function formatWeekCount(texts, count) {
  return texts.formatWeekScope(texts.formatMessageCount(count));
}

/** Each `formatDetail` takes the strings of one language, `ar` or `en`. */
function listSections(content) {
  const urgentCount = content.urgentMessages.reduce(
    (sum, { count }) => sum + count,
    0,
  );
  return [
    {
      titleKey: 'urgent',
      Icon: BellRing,
      tone: urgentCount > 0 ? 'warning' : 'primary',
      formatDetail: texts => formatWeekCount(texts, urgentCount),
    },
    {
      titleKey: 'communication',
      Icon: Hand,
      formatDetail: texts =>
        content.noteKeys.map(noteKey => texts.notes[noteKey]).join(' '),
    },
    {
      titleKey: 'pain',
      Icon: ChartLine,
      formatDetail: texts =>
        formatWeekCount(texts, content.painReadings.week.length),
    },
    {
      titleKey: 'bodyParts',
      Icon: PersonStanding,
      formatDetail: texts =>
        texts.formatMessageCount(content.bodyPartMessages.length),
    },
    {
      titleKey: 'frequent',
      Icon: Repeat,
      formatDetail: texts =>
        texts.formatMessageCount(content.frequentMessages.length),
    },
    {
      titleKey: 'latest',
      Icon: Clock,
      formatDetail: texts =>
        texts.formatMessageCount(content.latestEntries.length),
    },
  ];
}

export function ReportOutline({ content }) {
  return (
    <Card>
      <Summary>
        <PageThumbnail />
        <Fill>
          <AppText accessibilityRole="header" variant="title">
            {ar.pageSummary}
          </AppText>
          <EnglishLine>{en.pageSummary}</EnglishLine>
        </Fill>
      </Summary>
      {listSections(content).map(({ titleKey, Icon, tone, formatDetail }) => (
        <Fragment key={titleKey}>
          <Divider />
          <ListRow
            Icon={Icon}
            tone={tone}
            title={ar[titleKey]}
            titleEn={`${en[titleKey]}: ${formatDetail(en)}`}
            subtitle={formatDetail(ar)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
