import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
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
const { formatMessageCount } = strings.common;

const Summary = styled(Row)`
  gap: 16px;
  padding: 16px;
`;

function listSections({
  noteKeys,
  painReadings,
  frequentMessages,
  latestEntries,
}) {
  return [
    {
      titleKey: 'communication',
      Icon: Hand,
      subtitle: noteKeys.map(noteKey => ar.notes[noteKey]).join(' '),
    },
    {
      titleKey: 'pain',
      Icon: ChartLine,
      subtitle: ar.formatPainCount(painReadings.week.length),
    },
    {
      titleKey: 'frequent',
      Icon: Repeat,
      subtitle: formatMessageCount(frequentMessages.length),
    },
    {
      titleKey: 'latest',
      Icon: Clock,
      subtitle: formatMessageCount(latestEntries.length),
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
      {listSections(content).map(({ titleKey, Icon, subtitle }) => (
        <Fragment key={titleKey}>
          <Divider />
          <ListRow
            Icon={Icon}
            title={ar[titleKey]}
            titleEn={en[titleKey]}
            subtitle={subtitle}
          />
        </Fragment>
      ))}
    </Card>
  );
}
