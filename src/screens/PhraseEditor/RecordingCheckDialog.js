import Mic from 'lucide-react-native/icons/mic';
import { Dialog } from '../../components/Dialog';
import { normalizePhraseText } from '../../domain/phraseText';
import { strings } from '../../i18n/strings';
import { PreviewControl } from './PreviewControl';

const labels = strings.phraseEditor.recordingCheck;

/** Asks whether to save `draft` with the recording made for its earlier text. */
export function RecordingCheckDialog({
  isVisible,
  draft,
  preview,
  onSave,
  onDismiss,
}) {
  return (
    <Dialog
      isVisible={isVisible}
      Icon={Mic}
      title={labels.title}
      message={labels.formatMessage(normalizePhraseText(draft.textAr))}
      confirmLabel={labels.keep}
      cancelLabel={labels.remove}
      onConfirm={() => onSave(draft)}
      onCancel={() => onSave({ ...draft, recording: null })}
      onDismiss={onDismiss}
    >
      <PreviewControl preview={preview} />
    </Dialog>
  );
}
