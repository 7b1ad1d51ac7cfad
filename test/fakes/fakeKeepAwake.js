export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
