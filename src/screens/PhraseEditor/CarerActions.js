import Check from 'lucide-react-native/icons/check';
import { ButtonRow, RowButton } from '../../components/ButtonRow';
import { strings } from '../../i18n/strings';

export function CarerActions({ canSave, isSaving, onSave, onCancel }) {
  return (
    <ButtonRow>
      <RowButton
        testID="editor-cancel"
        variant="neutral"
        label={strings.common.cancel}
        disabled={isSaving}
        onPress={onCancel}
      />
      <RowButton
        testID="editor-save"
        Icon={Check}
        label={strings.phraseEditor.save}
        isBusy={isSaving}
        disabled={!canSave}
        onPress={onSave}
      />
    </ButtonRow>
  );
}
