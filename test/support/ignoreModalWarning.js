// react-native-modal reads InteractionManager, so React Native would print this
// in every test file that opens a dialog.
const IGNORED_WARNING = /^InteractionManager has been deprecated/;

const printWarning = console.warn;

console.warn = (message, ...details) => {
  if (!IGNORED_WARNING.test(message)) {
    printWarning(message, ...details);
  }
};
