import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Both calls reject while Android has no Activity, and so no screen to hold.
function deactivate() {
  deactivateKeepAwake().catch(() => {});
}

function activate() {
  // A tag left by a destroyed Activity stops the new one from getting the
  // flag. The native module runs the two calls in order.
  deactivate();
  activateKeepAwakeAsync().catch(() => {});
}

export const keepAwake = { activate, deactivate };
