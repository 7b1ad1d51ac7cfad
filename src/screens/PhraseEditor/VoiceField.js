import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import { IconBadge } from '../../components/IconBadge';
import { InlineNotice } from '../../components/InlineNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { strings } from '../../i18n/strings';
import { MediaCard } from './MediaCard';
import { PreviewControl } from './PreviewControl';
import { RecordingImportBox } from './RecordingImportBox';

const { voice: labels, errors } = strings.phraseEditor;

export function VoiceField({
  recording,
  preview,
  canImport,
  isImporting,
  errorCode,
  onImport,
  onRemove,
}) {
  return (
    <>
      <SectionLabel>{labels.label}</SectionLabel>
      <MediaCard
        thumbnail={<IconBadge Icon={recording ? Mic : Speech} size={48} />}
        title={recording ? labels.recording : labels.device}
        subtitle={
          recording
            ? labels.formatDuration(recording.durationMs)
            : labels.deviceHint
        }
        isRemovable={recording !== null}
        removeLabel={labels.remove}
        onRemove={onRemove}
      >
        {recording && <PreviewControl preview={preview} />}
        {errorCode && <InlineNotice tone="error" text={errors[errorCode]} />}
        {canImport && (
          <RecordingImportBox
            label={recording ? labels.replace : labels.import}
            isBusy={isImporting}
            onPress={onImport}
          />
        )}
      </MediaCard>
    </>
  );
}
