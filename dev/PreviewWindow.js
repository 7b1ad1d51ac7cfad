import { useEffect, useMemo, useState } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { Fill } from '../src/components/Flex';

function measureBody() {
  const { clientWidth, clientHeight } = document.body;
  return { x: 0, y: 0, width: clientWidth, height: clientHeight };
}

/** Stands in for the phone's window: its size, safe-area insets and layout direction. */
export function PreviewWindow({ topInset, bottomInset, children }) {
  const [frame, setFrame] = useState(measureBody);
  const insets = useMemo(
    () => ({ top: topInset, bottom: bottomInset, left: 0, right: 0 }),
    [topInset, bottomInset],
  );

  useEffect(() => {
    const updateFrame = () => setFrame(measureBody());
    window.addEventListener('resize', updateFrame);
    return () => window.removeEventListener('resize', updateFrame);
  }, []);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <Fill dir="rtl">{children}</Fill>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
