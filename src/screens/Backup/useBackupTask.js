import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';

const EXPORT_SUCCESS_CODES = ['exported', 'exported_with_missing_media'];

/**
 * Runs one backup operation at a time, and cancels it when the screen closes.
 * At most one of `progress`, `backupFile` (to confirm) and `resultCode` is set.
 */
export function useBackupTask() {
  const { backup } = useServices();
  const { runTask } = useExclusiveTask();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);

  function cancelTask() {
    controllerRef.current?.abort();
  }

  useEffect(() => {
    return () => cancelTask();
  }, []);

  /** `operation(task)` resolves the next state. */
  function startTask(stage, operation) {
    runTask(stage, async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = progress => setState({ progress });
      onProgress({ stage, fraction: 0 });
      setState(await operation({ signal, onProgress }));
    });
  }

  function exportBackup(includesLog) {
    startTask('exporting', async task => {
      const resultCode = await backup.exportBackup({ includesLog, ...task });
      const isExported = EXPORT_SUCCESS_CODES.includes(resultCode);
      return { resultCode, isLogOmitted: isExported && !includesLog };
    });
  }

  function pickBackup() {
    startTask('picking', backup.pickBackup);
  }

  function confirmRestore() {
    startTask('restoring', async task => ({
      resultCode: await backup.restoreBackup(state.backupFile, task),
    }));
  }

  function declineRestore() {
    runTask('declining', async () => {
      setState({ resultCode: 'cancelled' });
      await backup.releaseBackup(state.backupFile);
    });
  }

  return {
    ...state,
    exportBackup,
    pickBackup,
    confirmRestore,
    declineRestore,
    cancelTask,
  };
}
