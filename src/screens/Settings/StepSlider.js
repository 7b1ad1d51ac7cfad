import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { MIN_CARER_TARGET_SIZE } from '../../theme/theme';

const THUMB_SIZE = 28;
const STOP_SIZE = 12;
const TRACK_HEIGHT = 6;
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const getFillColor = ({ theme, $isFilled }) =>
  $isFilled ? theme.colors.primary : theme.colors.tileOutline;

const Track = styled.View`
  height: ${MIN_CARER_TARGET_SIZE}px;
  flex-direction: row;
  align-items: center;
  padding: 0 ${THUMB_SIZE / 2}px;
`;

const Segment = styled.View`
  flex: 1;
  height: ${TRACK_HEIGHT}px;
  background-color: ${getFillColor};
`;

// The negative margin cancels the width, which keeps the stops evenly spaced.
const Stop = styled.View`
  z-index: 1;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  margin: 0 ${({ $size }) => -$size / 2}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${getFillColor};
`;

function SliderStep({ step, value }) {
  const isFilled = step <= value;
  return (
    <>
      {step > 1 && <Segment $isFilled={isFilled} />}
      <Stop
        $isFilled={isFilled}
        $size={step === value ? THUMB_SIZE : STOP_SIZE}
      />
    </>
  );
}

/**
 * Steps 1 to `stepCount`, from right to left. The community slider is not used
 * because under forced RTL its direction differs between Android and iOS.
 */
export function StepSlider({
  label,
  value,
  valueText,
  stepCount,
  onChange,
  testID,
}) {
  const [width, setWidth] = useState(0);

  function selectStep(step) {
    const clampedStep = Math.min(Math.max(step, 1), stepCount);
    if (clampedStep !== value) {
      onChange(clampedStep);
    }
  }

  // `x` is measured from the physical left edge on every platform.
  function selectNearestStep({ x }) {
    const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    selectStep(stepCount - Math.round(fraction * (stepCount - 1)));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    selectStep(actionName === 'increment' ? value + 1 : value - 1);
  }

  // A vertical drag fails both gestures, so it scrolls and changes nothing.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .runOnJS(true)
      .withTestId(`${testID}-drag`)
      .onUpdate(selectNearestStep),
    Gesture.Tap()
      .maxDistance(2 * DRAG_THRESHOLD)
      .runOnJS(true)
      .withTestId(`${testID}-tap`)
      .onStart(selectNearestStep),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Track
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-valuemin={1}
        aria-valuemax={stepCount}
        aria-valuenow={value}
        aria-valuetext={valueText}
        testID={testID}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <SliderStep key={index} step={index + 1} value={value} />
        ))}
      </Track>
    </GestureDetector>
  );
}
