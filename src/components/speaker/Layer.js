import { useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayerContext, useLayer } from '../../context/LayerContext';

const OFF_SCREEN_OFFSET = -10000;

// Not `display: none`, which discards the layout, and on iOS the native views.
const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    overflow: 'hidden',
    transform: [{ translateY: OFF_SCREEN_OFFSET }],
  },
});

/**
 * Fills its parent with a screen or page that stays mounted while hidden, so
 * that it appears complete in one frame.
 */
export function Layer({ isVisible, children }) {
  const parentLayer = useLayer();
  const isActive = useDeferredValue(isVisible) && parentLayer.isActive;
  const isVisibleRef = useRef(isVisible);
  useLayoutEffect(() => {
    isVisibleRef.current = isVisible;
  });
  const layer = useMemo(
    () => ({
      isActive,
      getIsVisible: () => isVisibleRef.current && parentLayer.getIsVisible(),
    }),
    [isActive, parentLayer],
  );

  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <LayerContext value={layer}>{children}</LayerContext>
    </View>
  );
}
