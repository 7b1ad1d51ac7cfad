import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLayer } from '../context/LayerContext';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the ref for a view that takes screen-reader focus when its layer comes
 * into view. The focus would otherwise stay on the control that was just hidden.
 */
export function useScreenReaderFocus(isEnabled = true) {
  const { screenReader } = useServices();
  const { isActive } = useLayer();
  const takesFocus = useIsFocused() && isActive && isEnabled;
  const viewRef = useRef(null);

  useEffect(() => {
    if (takesFocus) {
      screenReader.moveFocus(viewRef.current);
    }
  }, [screenReader, takesFocus]);

  return viewRef;
}
