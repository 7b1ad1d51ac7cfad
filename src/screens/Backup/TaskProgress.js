import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Fill, Row } from '../../components/Flex';
import { strings } from '../../i18n/strings';
import { ProgressBar } from './ProgressBar';

// These stages wait for a system sheet, which has its own cancel button.
const SYSTEM_STAGES = ['picking', 'sharing'];

export function TaskProgress({ stage, fraction, onCancel }) {
  const label = strings.backup.stages[stage];
  return (
    <Row $gap={16}>
      <Fill>
        <Column $gap={8}>
          <AppText variant="label" aria-live="polite">
            {label}
          </AppText>
          <ProgressBar progress={fraction} label={label} />
        </Column>
      </Fill>
      <Button
        variant="neutral"
        label={strings.common.cancel}
        disabled={SYSTEM_STAGES.includes(stage)}
        onPress={onCancel}
      />
    </Row>
  );
}
