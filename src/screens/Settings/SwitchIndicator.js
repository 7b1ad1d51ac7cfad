import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
// Transforms are physical, and "on" is to the left in a right-to-left layout.
const ON_OFFSET = -(TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING);
const SLIDE_DURATION_MS = 140;

const Track = styled.View`
  width: ${TRACK_WIDTH}px;
  flex-direction: row;
  padding: ${TRACK_PADDING}px;
  border-radius: ${THUMB_SIZE}px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.primary : theme.colors.tileOutline};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.onAnswer};
`;

/** The drawing only; the row around it is the control. */
export function SwitchIndicator({ isOn }) {
  const isMotionReduced = useReducedMotion();
  const offset = isOn ? ON_OFFSET : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: offset,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isMotionReduced, offset, translateX]);

  return (
    <Track $isOn={isOn}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}
