import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useLayer } from '../../context/LayerContext';
import { useServices } from '../../context/ServicesContext';
import { createWordPredictor } from '../../domain/wordPrediction/wordPredictor';

// Bundled messages have their own tiles, and their words would crowd out the speaker's.
const OWN_SOURCES = ['spell', 'custom'];

function readOwnTexts(documentStore) {
  const { customPhrases, log } = documentStore.getState().document;
  return [
    ...customPhrases.map(phrase => phrase.textAr),
    ...log
      .filter(entry => OWN_SOURCES.includes(entry.source))
      .map(entry => entry.text),
  ];
}

/** Pauses behind another speaker screen, so that a tile's clip never waits for indexing. */
export function useWordPredictor() {
  const { documentStore } = useServices();
  const { isActive } = useLayer();
  const isPaused = useIsFocused() && !isActive;
  const [ownTexts, setOwnTexts] = useState(() => readOwnTexts(documentStore));

  useEffect(() => {
    if (isPaused) {
      return undefined;
    }
    function refreshOwnTexts() {
      const nextTexts = readOwnTexts(documentStore);
      setOwnTexts(texts => (shallow(texts, nextTexts) ? texts : nextTexts));
    }
    refreshOwnTexts();
    return documentStore.subscribe(refreshOwnTexts);
  }, [documentStore, isPaused]);

  return useMemo(() => createWordPredictor(ownTexts), [ownTexts]);
}
