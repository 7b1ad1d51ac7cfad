import { useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useSetting } from '../context/useAppState';
import { computeFrameLayout } from '../domain/layout/frameLayout';

export function useFrameLayout() {
  const windowSize = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontStep = useSetting('fontStep');
  const oneHanded = useSetting('oneHanded');
  const handSide = useSetting('handSide');
  const hasToolbar = !useSetting('yesNoOnly');

  return useMemo(
    () =>
      computeFrameLayout({
        windowSize,
        insets,
        fontStep,
        oneHanded,
        handSide,
        hasToolbar,
      }),
    [windowSize, insets, fontStep, oneHanded, handSide, hasToolbar],
  );
}
