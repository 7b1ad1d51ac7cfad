import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const POLL_INTERVAL_MS = 1000;
const STATUS_BY_VOLUME_STATE = {
  audible: 'passed',
  low: 'failed',
  unknown: 'idle',
};

/** Polls, because the audio library sends no event for the volume buttons. */
export function useVolumeStatus() {
  const { speaker } = useServices();
  const [status, setStatus] = useState('busy');

  useEffect(() => {
    async function updateStatus() {
      setStatus(STATUS_BY_VOLUME_STATE[await speaker.getVolumeState()]);
    }
    updateStatus();
    const timer = setInterval(updateStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [speaker]);

  return status;
}
