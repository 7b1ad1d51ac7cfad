import { useState } from 'react';
import { usePlayMessage } from '../../hooks/usePlayMessage';

/**
 * Plays `message` and passes only if `engine` sounded it, so the fallback to
 * the device voice cannot hide a broken clip.
 */
export function usePlaybackCheck(message, engine) {
  const playMessage = usePlayMessage();
  const [state, setState] = useState({ status: 'idle' });

  async function runCheck() {
    setState({ status: 'busy' });
    const result = await playMessage(message);
    if (result.status === 'cancelled') {
      setState({ status: 'idle' });
    } else if (result.engine === engine) {
      setState({ status: 'passed' });
    } else {
      setState({ status: 'failed', errorCode: result.errorCode });
    }
  }

  return { ...state, runCheck };
}
