import { useRef, useState } from 'react';

/** Runs one named task at a time and ignores requests made meanwhile. */
export function useExclusiveTask() {
  const [runningTask, setRunningTask] = useState(null);
  // The second tap of a double tap can arrive before the state has rendered.
  const isLockedRef = useRef(false);

  async function runTask(name, task) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setRunningTask(name);
    try {
      await task();
    } finally {
      isLockedRef.current = false;
      setRunningTask(null);
    }
  }

  return { runningTask, runTask };
}
