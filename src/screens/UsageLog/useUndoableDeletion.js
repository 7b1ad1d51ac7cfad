import { useCallback, useState } from 'react';
import { useAppActions } from '../../context/useAppActions';
import { useDebounceInterval } from '../../hooks/useDebounceInterval';

/**
 * Deletion and undo share one debounce interval, because after either of them
 * another row's delete button or the undo button may move under the finger.
 */
export function useUndoableDeletion() {
  const { deleteLogEntry, restoreLogEntry } = useAppActions();
  const { startInterval, isWithinInterval } = useDebounceInterval();
  const [deletedEntry, setDeletedEntry] = useState(null);

  const deleteEntry = useCallback(
    entry => {
      if (!isWithinInterval()) {
        startInterval();
        deleteLogEntry(entry.id);
        setDeletedEntry(entry);
      }
    },
    [deleteLogEntry, startInterval, isWithinInterval],
  );

  function dismissUndo() {
    setDeletedEntry(null);
  }

  function undoDeletion() {
    if (!isWithinInterval()) {
      startInterval();
      restoreLogEntry(deletedEntry);
      dismissUndo();
    }
  }

  return { deletedEntry, deleteEntry, undoDeletion, dismissUndo };
}
