// A browser's screen reader follows the keyboard focus.
export const screenReader = {
  moveFocus(element) {
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
  },
};
