import { useState } from 'react';

/** Asks before it runs `operation`, and passes its result code to `onResult`. */
export function useConfirmedOperation(operation, onResult) {
  const [status, setStatus] = useState('idle');

  async function runOperation() {
    setStatus('busy');
    onResult(null);
    onResult(await operation());
    setStatus('idle');
  }

  return {
    isBusy: status === 'busy',
    requestConfirmation: () => setStatus('confirming'),
    dialogProps: {
      isVisible: status === 'confirming',
      onConfirm: runOperation,
      onCancel: () => setStatus('idle'),
    },
  };
}
