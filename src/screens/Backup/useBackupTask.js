import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/**
 * Runs one export or import at a time, and cancels it when the screen closes.
 * At most one of `progress`, `backupToConfirm` and `resultCode` is set.
 */
export function useBackupTask() {
  const { backup } = useServices();
  const [state, setState] = useState({});
  const runningTask = useRef(null);

  function cancelTask() {
    runningTask.current?.controller.abort();
  }

  function acceptRestore() {
    runningTask.current?.resolveConfirmation(true);
  }

  useEffect(() => cancelTask, []);

  async function runTask(firstStage, operation) {
    if (runningTask.current !== null) {
      return;
    }
    const controller = new AbortController();
    const onProgress = progress => setState({ progress });
    runningTask.current = { controller };
    onProgress({ stage: firstStage, fraction: 0 });
    const resultCode = await operation({
      signal: controller.signal,
      onProgress,
    });
    runningTask.current = null;
    setState({ resultCode });
  }

  function confirmRestore(backupToConfirm) {
    setState({ backupToConfirm });
    return new Promise(resolve => {
      const task = runningTask.current;
      task.resolveConfirmation = resolve;
      task.controller.signal.addEventListener('abort', () => resolve(false));
    });
  }

  function startExport(includesLog) {
    runTask('exporting', task => backup.exportBackup({ includesLog, ...task }));
  }

  function startImport() {
    runTask('picking', task =>
      backup.importBackup({ confirmRestore, ...task }),
    );
  }

  return { ...state, startExport, startImport, acceptRestore, cancelTask };
}
