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

/** Refreshes only when Home comes into view, so that no tile moves under the finger. */
export function useMostUsedPhrases() {
  const navigation = useNavigation();
  const { documentStore, routeStore } = useServices();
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
    const removeFocusListener = navigation.addListener('focus', refreshPhrases);
    const removeSectionListener = routeStore.subscribeToSection(sectionId => {
      if (sectionId === 'home') {
        refreshPhrases();
      }
    });
    return () => {
      removeFocusListener();
      removeSectionListener();
    };
  }, [navigation, documentStore, routeStore, phrases]);

  return phrases;
}
