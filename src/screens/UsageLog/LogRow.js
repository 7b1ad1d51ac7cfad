import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { EnglishLine } from '../../components/EnglishLine';
import { IconBadge } from '../../components/IconBadge';
import { DeleteButton } from '../../components/DeleteButton';
import { Fill, Row } from '../../components/Flex';
import { getEntryKind } from '../../domain/logEntryKinds';
import { getEntryType } from '../../domain/logRows';
import { findEnglishText } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { PainChip } from './PainChip';

const { ar, en } = strings.usageLog;

const KIND_STYLES = {
  phrase: { Icon: MessageSquare },
  custom: { Icon: Star },
  pain: { Icon: Gauge },
  spell: { Icon: Keyboard },
  yes: { Icon: Check },
  no: { Icon: X, tone: 'error' },
  urgent: {
    Icon: BellRing,
    tone: 'warning',
    detailProps: { isBold: true, color: 'warning' },
  },
  corrected: {
    Icon: Gauge,
    textProps: { isBold: false, color: 'onSurfaceVariant' },
    detailProps: { isBold: true, color: 'onSurface' },
  },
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
  isCorrected,
  isFirst,
  isLast,
  onDelete,
}) {
  const date = new Date(entry.spokenAt);
  const entryType = getEntryType(entry);
  const kind = isCorrected ? 'corrected' : getEntryKind(entry);
  const { Icon, tone, textProps, detailProps } = KIND_STYLES[kind];
  const formatDetail = texts =>
    texts.formatEntryDetail(
      date,
      texts.statuses[kind] ?? texts.filters[entryType],
    );

  return (
    <Container testID="log-entry" $isFirst={isFirst} $isLast={isLast}>
      <IconBadge Icon={Icon} tone={tone} />
      <Content accessible>
        <AppText testID="log-text" variant="title" {...textProps}>
          {entry.text}
        </AppText>
        <EnglishLine color="onSurface" {...textProps}>
          {findEnglishText(entry)}
        </EnglishLine>
        <Details>
          <AppText variant="caption" color="onSurfaceVariant" {...detailProps}>
            {formatDetail(ar)}
          </AppText>
          <EnglishLine size={12} {...detailProps}>
            {formatDetail(en)}
          </EnglishLine>
        </Details>
      </Content>
      {kind === 'pain' && <PainChip level={entry.painLevel} />}
      <DeleteButton
        testID="log-delete"
        label={ar.formatDeleteLabel(entry.text, date)}
        onPress={() => onDelete(entry)}
      />
    </Container>
  );
});
