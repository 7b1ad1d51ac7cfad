import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { strings } from '../i18n/strings';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { EnglishLine } from './EnglishLine';
import { IconBadge } from './IconBadge';
import { Column } from './Flex';

const Panel = styled(Card)`
  width: 100%;
  max-width: 420px;
  max-height: 90%;
  align-self: center;
  gap: 20px;
  padding: 24px 16px 16px;
`;

const BadgeRow = styled.View`
  align-items: center;
  margin-bottom: 4px;
`;

const Actions = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Action = styled(Button)`
  flex: 1;
  padding: 4px 8px;
`;

/**
 * A confirmation. `onDismiss` handles system Back and a tap on the backdrop;
 * pass it when cancelling is itself a choice.
 */
export function Dialog({
  isVisible,
  Icon,
  title,
  titleEn,
  message,
  confirmLabel,
  confirmLabelEn,
  cancelLabel = strings.common.cancel,
  cancelLabelEn,
  isDestructive = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}) {
  if (!isVisible) {
    return null;
  }
  return (
    <AppModal onClose={onDismiss} onBackdropPress={onDismiss}>
      <Panel accessibilityViewIsModal onAccessibilityEscape={onDismiss}>
        <ScrollView>
          <Column $gap={8}>
            <BadgeRow>
              <IconBadge
                Icon={Icon}
                tone={isDestructive ? 'error' : 'primary'}
                size={56}
              />
            </BadgeRow>
            <AppText
              accessibilityRole="header"
              variant="headline"
              align="center"
            >
              {title}
            </AppText>
            <EnglishLine align="center">{titleEn}</EnglishLine>
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
            {children}
          </Column>
        </ScrollView>
        <Actions>
          <Action
            testID="dialog-cancel"
            variant="neutral"
            label={cancelLabel}
            labelEn={cancelLabelEn}
            onPress={onCancel}
          />
          <Action
            testID="dialog-confirm"
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            labelEn={confirmLabelEn}
            onPress={onConfirm}
          />
        </Actions>
      </Panel>
    </AppModal>
  );
}
