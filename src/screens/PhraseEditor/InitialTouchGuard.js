import { useState } from 'react';
import { Fill } from '../../components/Flex';
import { DEBOUNCE_INTERVAL_MS } from '../../domain/tapRules';
import { useTimeout } from '../../hooks/useTimeout';

const BLOCKING_STYLE = { pointerEvents: 'none' };

/** If `isEnabled`, ignores the second tap of a double tap that opened the screen. */
export function InitialTouchGuard({ isEnabled, children }) {
  const [isBlocking, setIsBlocking] = useState(isEnabled);
  useTimeout(
    () => setIsBlocking(false),
    isBlocking ? DEBOUNCE_INTERVAL_MS : null,
  );

  return (
    <Fill collapsable={false} style={isBlocking ? BLOCKING_STYLE : null}>
      {children}
    </Fill>
  );
}
