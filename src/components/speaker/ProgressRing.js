import Svg, { Circle } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useElapsedFraction } from '../../hooks/useElapsedFraction';

const STROKE_WIDTH = 4;

const Overlay = styled.View`
  position: absolute;
  pointer-events: none;
`;

/** A ring that fills over `durationMs` from when it mounts. */
export function ProgressRing({ size, durationMs }) {
  const { colors } = useTheme();
  const progress = useElapsedFraction(durationMs);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Overlay testID="progress-ring">
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.outline} />
        <Circle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={[progress * circumference, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </Overlay>
  );
}
