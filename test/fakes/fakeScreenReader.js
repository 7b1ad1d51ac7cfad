export function createFakeScreenReader() {
  const screenReader = {
    focusedView: null,
    moveFocus(view) {
      screenReader.focusedView = view;
    },
  };
  return screenReader;
}
