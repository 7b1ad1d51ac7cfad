import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * Manages a draft's picture or recording. An imported file is released when it
 * is replaced or removed, or when the editor closes.
 */
export function useDraftMedia({ media, importFile, onChange }) {
  const { phraseLibrary } = useServices();
  const [errorCode, setErrorCode] = useState(null);
  const isMountedRef = useRef(false);
  const fileName = media?.fileName;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (fileName) {
      return () => phraseLibrary.releaseMedia(fileName);
    }
  }, [phraseLibrary, fileName]);

  function changeMedia(nextMedia) {
    setErrorCode(null);
    onChange(nextMedia);
  }

  /** A cancelled or failed import keeps the current `media`. */
  async function importMedia() {
    setErrorCode(null);
    const result = await importFile();
    if (result.status !== 'imported') {
      setErrorCode(result.errorCode ?? null);
    } else if (isMountedRef.current) {
      changeMedia(result.media);
    } else {
      phraseLibrary.releaseMedia(result.media.fileName);
    }
  }

  return { errorCode, changeMedia, importMedia };
}
