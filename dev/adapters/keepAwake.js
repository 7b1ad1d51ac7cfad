let wakeLockRequest = null;

function deactivate() {
  wakeLockRequest?.then(wakeLock => wakeLock?.release());
  wakeLockRequest = null;
}

function activate() {
  deactivate();
  // A browser refuses the lock in a hidden tab or on a low battery.
  wakeLockRequest = navigator.wakeLock.request('screen').catch(() => null);
}

export const keepAwake = { activate, deactivate };
