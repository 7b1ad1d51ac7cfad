import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useServices } from '../../context/ServicesContext';
import { selectMostUsed } from '../../domain/mostUsed';
import { listPhrases } from '../../domain/phraseCatalog';

function readMostUsedPhrases(documentStore) {
  const { customPhrases, usageCounts } = documentStore.getState().document;
  return selectMostUsed({
    phrases: listPhrases(customPhrases),
    usageCounts,
    now: Date.now(),
  });
}

/** Refreshes only when Home gains focus, so that no tile moves under the finger. */
export function useMostUsedPhrases() {
  const navigation = useNavigation();
  const { documentStore } = useServices();
  const [phrases, setPhrases] = useState(() =>
    readMostUsedPhrases(documentStore),
  );

  useEffect(() => {
    function refreshPhrases() {
      const nextPhrases = readMostUsedPhrases(documentStore);
      if (!shallow(phrases, nextPhrases)) {
        setPhrases(nextPhrases);
      }
    }
    return navigation.addListener('focus', refreshPhrases);
  }, [navigation, documentStore, phrases]);

  return phrases;
}
