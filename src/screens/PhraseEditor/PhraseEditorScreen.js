import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { CarerFrame } from '../../components/CarerFrame';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/useAppState';
import { validateDraftText } from '../../domain/customPhrases';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { strings } from '../../i18n/strings';
import { CategoryField } from './CategoryField';
import { DiscardDialog } from './DiscardDialog';
import { EditorFooter } from './EditorFooter';
import { InitialTouchGuard } from './InitialTouchGuard';
import { PictureField } from './PictureField';
import { PreviewControl } from './PreviewControl';
import { RecordingCheckDialog } from './RecordingCheckDialog';
import { TextField } from './TextField';
import { useDraftMedia } from './useDraftMedia';
import { useDraftPreview } from './useDraftPreview';
import { useDraftSave } from './useDraftSave';
import { usePhraseDraft } from './usePhraseDraft';
import { VoiceField } from './VoiceField';

const labels = strings.phraseEditor;

export function PhraseEditorScreen({ navigation, route }) {
  const { phraseId, spelledText } = route.params ?? {};
  // The speaker opens the editor from the Spelling Board. A system picker
  // would take them out of the app, with no way to call for help.
  const isOpenedBySpeaker = spelledText !== undefined;
  useKeepAwake(useIsFocused() && isOpenedBySpeaker);

  const { phraseLibrary } = useServices();
  const customPhrases = useAppState(state => state.document.customPhrases);
  const { draft, updateDraft, hasChanges, isRecordingStale } = usePhraseDraft({
    phraseId,
    spelledText,
  });
  const { isSaved, saveErrorCode, saveDraft } = useDraftSave();
  const { runningTask, runTask } = useExclusiveTask();
  const preview = useDraftPreview(draft);
  const picture = useDraftMedia({
    media: draft.picture,
    importFile: () => phraseLibrary.importPhoto(draft),
    onChange: media => updateDraft({ picture: media }),
  });
  const recording = useDraftMedia({
    media: draft.recording,
    importFile: () => phraseLibrary.importRecording(draft),
    onChange: media => updateDraft({ recording: media }),
  });

  const inputRef = useRef(null);
  const [wasTextRejected, setWasTextRejected] = useState(false);
  const [isCheckingRecording, setIsCheckingRecording] = useState(false);
  const textErrorCode = validateDraftText(draft, customPhrases);
  // Half-typed text is often blank or a duplicate, so those errors wait for Save.
  const showsTextError = wasTextRejected || textErrorCode === 'text_too_long';

  function startSave(confirmedDraft) {
    setIsCheckingRecording(false);
    runTask('save', () => saveDraft(confirmedDraft));
  }

  function submitDraft() {
    setWasTextRejected(textErrorCode !== null);
    if (textErrorCode) {
      inputRef.current.focus();
    } else if (isRecordingStale) {
      Keyboard.dismiss();
      setIsCheckingRecording(true);
    } else {
      startSave(draft);
    }
  }

  return (
    <InitialTouchGuard isEnabled={isOpenedBySpeaker}>
      <CarerFrame
        testID="editor-screen"
        title={draft.id ? labels.editTitle : labels.newTitle}
        footer={
          <EditorFooter
            isOpenedBySpeaker={isOpenedBySpeaker}
            errorCode={saveErrorCode}
            isSaving={runningTask === 'save' || isSaved}
            canSave={runningTask === null}
            onSave={submitDraft}
            onCancel={() => navigation.goBack()}
          />
        }
      >
        <TextField
          inputRef={inputRef}
          value={draft.textAr}
          errorCode={showsTextError ? textErrorCode : null}
          onChangeText={textAr => updateDraft({ textAr })}
        />
        {!draft.recording && <PreviewControl preview={preview} />}
        <CategoryField
          value={draft.category}
          onChange={category => updateDraft({ category })}
        />
        <PictureField
          picture={draft.picture}
          category={draft.category}
          canImport={!isOpenedBySpeaker}
          isImporting={runningTask === 'importPhoto'}
          errorCode={picture.errorCode}
          onImport={() => runTask('importPhoto', picture.importMedia)}
          onChange={picture.changeMedia}
        />
        <VoiceField
          recording={draft.recording}
          preview={preview}
          isOpenedBySpeaker={isOpenedBySpeaker}
          isImporting={runningTask === 'importRecording'}
          errorCode={recording.errorCode}
          onImport={() => runTask('importRecording', recording.importMedia)}
          onRemove={() => recording.changeMedia(null)}
        />
        <RecordingCheckDialog
          isVisible={isCheckingRecording}
          draft={draft}
          preview={preview}
          onSave={startSave}
          onDismiss={() => setIsCheckingRecording(false)}
        />
        <DiscardDialog hasUnsavedChanges={hasChanges && !isSaved} />
      </CarerFrame>
    </InitialTouchGuard>
  );
}
