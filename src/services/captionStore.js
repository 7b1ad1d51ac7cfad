import { createStore } from 'zustand/vanilla';

const EMPTY_STATE = {
  message: null,
  noticeCode: null,
  isTileTruncated: false,
  isBannerDismissed: false,
};

/** The message just spoken, and the reason (`noticeCode`) why it may not have been heard. */
export function createCaptionStore() {
  const store = createStore(() => EMPTY_STATE);

  return {
    ...store,
    showMessage: caption => store.setState({ ...EMPTY_STATE, ...caption }),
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
