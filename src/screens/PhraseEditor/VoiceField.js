import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { InlineNotice } from '../../components/InlineNotice';
import { MissingVoiceNotice } from '../../components/MissingVoiceNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsVoiceMissing } from '../../hooks/useIsVoiceMissing';
import { strings } from '../../i18n/strings';
import { MediaCard } from './MediaCard';
import { PreviewControl } from './PreviewControl';
import { RecordingImportBox } from './RecordingImportBox';

const { voice: labels, errors } = strings.phraseEditor;

export function VoiceField({
  recording,
  preview,
  isOpenedBySpeaker,
  isImporting,
  errorCode,
  onImport,
  onRemove,
}) {
  const isVoiceMissing = useIsVoiceMissing();
  const deviceHint = isVoiceMissing
    ? labels.missingVoiceHint
    : labels.deviceHint;

  return (
    <>
      <SectionLabel>{labels.label}</SectionLabel>
      <MediaCard
        thumbnail={<IconBadge Icon={recording ? Mic : Speech} size={48} />}
        title={recording ? labels.recording : labels.device}
        subtitle={
          recording ? labels.formatDuration(recording.durationMs) : deviceHint
        }
        isRemovable={recording !== null}
        removeLabel={labels.remove}
        onRemove={onRemove}
      >
        {recording && <PreviewControl preview={preview} />}
        {!recording && isVoiceMissing && (
          <MissingVoiceNotice
            text={labels.missingVoiceWarning}
            canOpenSoundCheck={!isOpenedBySpeaker}
          />
        )}
        {errorCode && <InlineNotice tone="error" text={errors[errorCode]} />}
        {!isOpenedBySpeaker && (
          <>
            <RecordingImportBox
              label={recording ? labels.replace : labels.import}
              isBusy={isImporting}
              onPress={onImport}
            />
            <AppText variant="caption" color="onSurfaceVariant">
              {labels.importInstructions}
            </AppText>
          </>
        )}
      </MediaCard>
    </>
  );
}
