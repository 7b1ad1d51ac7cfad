import CheckCheck from 'lucide-react-native/icons/check-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Flex';
import { getEntryType } from '../../domain/logSections';
import { findEnglishText } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { PainChip } from './PainChip';

const { ar, en } = strings.usageLog;

const SOURCE_ICONS = {
  phrase: MessageSquare,
  custom: Star,
  pain: Gauge,
  spell: Keyboard,
  yesno: CheckCheck,
};

// A virtualised list has no view around a section, so each row draws its own
// part of the day's card.
const Container = styled(Row)`
  padding-vertical: 8px;
  padding-start: 12px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-radius: ${({ $isFirst, $isLast }) => {
    const top = $isFirst ? radii.card : 0;
    const bottom = $isLast ? radii.card : 0;
    return `${top}px ${top}px ${bottom}px ${bottom}px`;
  }};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Content = styled(Fill)`
  margin-start: 12px;
`;

const Details = styled(Row)`
  flex-wrap: wrap;
  column-gap: 12px;
`;

export const LogRow = memo(function LogRow({
  entry,
  isFirst,
  isLast,
  onDelete,
}) {
  const date = new Date(entry.spokenAt);
  const entryType = getEntryType(entry);

  return (
    <Container testID="log-entry" $isFirst={isFirst} $isLast={isLast}>
      <IconBadge Icon={SOURCE_ICONS[entry.source]} />
      <Content accessible>
        <AppText testID="log-text" variant="title">
          {entry.text}
        </AppText>
        <EnglishLine color="onSurface">{findEnglishText(entry)}</EnglishLine>
        <Details>
          <AppText variant="caption" color="onSurfaceVariant">
            {ar.formatEntryDetail(date, ar.filters[entryType])}
          </AppText>
          <EnglishLine size={12}>
            {en.formatEntryDetail(date, en.filters[entryType])}
          </EnglishLine>
        </Details>
      </Content>
      {entryType === 'pain' && <PainChip level={entry.painLevel} />}
      <IconButton
        testID="log-delete"
        Icon={Trash}
        label={ar.formatDeleteLabel(entry.text, date)}
        onPress={() => onDelete(entry.id)}
      />
    </Container>
  );
});
