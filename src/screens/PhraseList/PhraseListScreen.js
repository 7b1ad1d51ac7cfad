import { useFocusEffect } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { CarerFrame, useCarerContentStyle } from '../../components/CarerFrame';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/Flex';
import { MissingVoiceNotice } from '../../components/MissingVoiceNotice';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/useAppState';
import { isPhraseLimitReached } from '../../domain/customPhrases';
import { useDebounceInterval } from '../../hooks/useDebounceInterval';
import { useIsVoiceMissing } from '../../hooks/useIsVoiceMissing';
import { strings } from '../../i18n/strings';
import { PhraseListSummary } from './PhraseListSummary';
import { PhraseRow } from './PhraseRow';

const { list: labels, deletion, errors } = strings.phraseEditor;

// The screen opens after the first batch; the others render as it slides in.
const ROWS_PER_BATCH = 3;

/** Returns a function that tells whether the editor has only just closed. */
function useRefocusDebounce() {
  const { startInterval, isWithinInterval } = useDebounceInterval();
  const wasFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) {
        startInterval();
      }
      wasFocusedRef.current = true;
    }, [startInterval]),
  );

  return isWithinInterval;
}

export function PhraseListScreen({ navigation }) {
  const { phraseLibrary } = useServices();
  const contentStyle = useCarerContentStyle();
  const isRepeatedTap = useRefocusDebounce();
  const listRef = useRef(null);
  const phrases = useAppState(state => state.document.customPhrases);
  const newestFirstPhrases = useMemo(() => [...phrases].reverse(), [phrases]);
  const [phraseToDelete, setPhraseToDelete] = useState(null);
  const [deleteErrorCode, setDeleteErrorCode] = useState(null);
  const isLimitReached = isPhraseLimitReached(phrases);
  const isVoiceMissing = useIsVoiceMissing();
  const hasSilentPhrase =
    isVoiceMissing && phrases.some(phrase => phrase.recording === null);

  const openEditor = useCallback(
    phrase => {
      setDeleteErrorCode(null);
      navigation.navigate('PhraseEditor', { phraseId: phrase?.id });
    },
    [navigation],
  );

  function addPhrase() {
    // Add has the position of the editor's Save and Cancel.
    if (isRepeatedTap()) {
      return;
    }
    // The new phrase becomes the first row, which must be in view on return.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    openEditor(null);
  }

  async function confirmDeletion() {
    setPhraseToDelete(null);
    const { errorCode } = await phraseLibrary.deletePhrase(phraseToDelete.id);
    setDeleteErrorCode(errorCode);
  }

  const header = (
    <Column $gap={16}>
      {hasSilentPhrase && (
        <MissingVoiceNotice text={labels.missingVoiceWarning} />
      )}
      <PhraseListSummary phrases={phrases} />
    </Column>
  );

  const footer = (
    <Column $gap={12}>
      {deleteErrorCode && (
        <InlineNotice tone="error" text={errors[deleteErrorCode]} />
      )}
      {isLimitReached && (
        <InlineNotice tone="warning" text={errors.phrase_limit_reached} />
      )}
      <Button
        testID="custom-list-add"
        Icon={Plus}
        label={labels.add}
        disabled={isLimitReached}
        onPress={addPhrase}
      />
    </Column>
  );

  return (
    <CarerFrame
      testID="custom-list-screen"
      title={strings.common.categories.mine}
      isScrollable={false}
      footer={footer}
    >
      {phrases.length === 0 ? (
        <EmptyState
          Icon={Star}
          title={labels.emptyTitle}
          hint={labels.emptyHint}
        />
      ) : (
        <FlatList
          ref={listRef}
          data={newestFirstPhrases}
          contentContainerStyle={contentStyle}
          initialNumToRender={ROWS_PER_BATCH}
          maxToRenderPerBatch={ROWS_PER_BATCH}
          windowSize={7}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <PhraseRow
              phrase={item}
              onEdit={openEditor}
              onDelete={setPhraseToDelete}
            />
          )}
        />
      )}
      <Dialog
        isVisible={phraseToDelete !== null}
        isDestructive
        Icon={Trash}
        title={deletion.title}
        message={
          phraseToDelete && deletion.formatMessage(phraseToDelete.textAr)
        }
        confirmLabel={deletion.confirm}
        onConfirm={confirmDeletion}
        onCancel={() => setPhraseToDelete(null)}
      />
    </CarerFrame>
  );
}
