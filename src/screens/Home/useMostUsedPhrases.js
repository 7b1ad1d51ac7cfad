import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useServices } from '../../context/ServicesContext';
import { selectMostUsed } from '../../domain/mostUsed';
import { listPhrases } from '../../domain/phraseCatalog';
import { useSectionChange } from '../../hooks/useSectionChange';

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
  const { documentStore } = useServices();
  const [phrases, setPhrases] = useState(() =>
    readMostUsedPhrases(documentStore),
  );

  useSectionChange(sectionId => {
    if (sectionId !== 'home') {
      return;
    }
    const nextPhrases = readMostUsedPhrases(documentStore);
    if (!shallow(phrases, nextPhrases)) {
      setPhrases(nextPhrases);
    }
  });

  return phrases;
}
