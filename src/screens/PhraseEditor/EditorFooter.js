import Check from 'lucide-react-native/icons/check';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Stack';
import { strings } from '../../i18n/strings';
import { ButtonRow, RowButton } from './ButtonRow';

export function EditorFooter({
  errorCode,
  isSaving,
  isImporting,
  onSave,
  onCancel,
}) {
  return (
    <Column $gap={12}>
      {errorCode && (
        <InlineNotice
          tone="error"
          text={strings.phraseEditor.errors[errorCode]}
        />
      )}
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
          disabled={isImporting}
          onPress={onSave}
        />
      </ButtonRow>
    </Column>
  );
}
