import { createStore } from 'zustand/vanilla';

const EMPTY_STATE = {
  message: null,
  noticeCode: null,
  isBannerDismissed: false,
};

/** The message just spoken, and the reason (`noticeCode`) why it may not have been heard. */
export function createCaptionStore() {
  const store = createStore(() => EMPTY_STATE);

  return {
    ...store,
    showMessage(message, noticeCode = null) {
      store.setState({ message, noticeCode, isBannerDismissed: false });
    },
    showLowVolume(message) {
      const state = store.getState();
      if (state.message === message && state.noticeCode === null) {
        store.setState({ noticeCode: 'low_volume' });
      }
    },
    dismissBanner() {
      if (!store.getState().isBannerDismissed) {
        store.setState({ isBannerDismissed: true });
      }
    },
    clear: () => store.setState(EMPTY_STATE),
  };
}
