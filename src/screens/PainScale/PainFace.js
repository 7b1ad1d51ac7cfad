import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

// One row per level, in viewBox units. A negative mouthArch is a smile. A
// positive browSlope raises the inner end of each brow.
const EXPRESSIONS = [
  { eye: 'calm', browSlope: 0.5, mouthArch: -3.5, mouthGap: 0, creaseCount: 0 },
  { eye: 'open', browSlope: 0.5, mouthArch: -2, mouthGap: 0, creaseCount: 0 },
  { eye: 'open', browSlope: 1.5, mouthArch: 0, mouthGap: 0, creaseCount: 0 },
  { eye: 'open', browSlope: 3, mouthArch: 2.5, mouthGap: 0, creaseCount: 0 },
  { eye: 'narrow', browSlope: 3, mouthArch: 4, mouthGap: 0, creaseCount: 0 },
  { eye: 'closed', browSlope: 3.5, mouthArch: 6, mouthGap: 0, creaseCount: 0 },
  { eye: 'tight', browSlope: 3, mouthArch: 7, mouthGap: 0, creaseCount: 1 },
  { eye: 'tight', browSlope: -1.5, mouthArch: 5, mouthGap: 3, creaseCount: 1 },
  { eye: 'tight', browSlope: -3, mouthArch: 5, mouthGap: 6.5, creaseCount: 1 },
  { eye: 'tight', browSlope: -4, mouthArch: 6, mouthGap: 11, creaseCount: 2 },
];

const EYE_PATHS = {
  calm: 'M13.5 22Q16.5 18.5 19.5 22',
  open: 'M16.5 20a1 1.4 0 1 0 .01 0',
  narrow: 'M13 21.5L20 20.5M16.8 21.4a.9 .9 0 1 0 .01 0',
  closed: 'M13 22Q17 24 20 21',
  tight: 'M13 19L19.5 21.5L13 23.5',
};

const CREASE_PATHS = ['M20 8.5Q22 7.8 24 7.8', 'M24 12v4'];

const MIRROR_TRANSFORM = 'translate(48 0) scale(-1 1)';

function buildHalfFacePath({ eye, browSlope, creaseCount }) {
  const browPath = `M13 ${14.5 + browSlope / 2}l6.5 ${-browSlope}`;
  const creasePaths = CREASE_PATHS.slice(0, creaseCount);
  return [EYE_PATHS[eye], browPath, ...creasePaths].join('');
}

function buildMouthPath({ mouthArch, mouthGap }) {
  const cornerY = 32 + mouthArch / 2 + mouthGap / 4;
  const upperY = cornerY - mouthArch - mouthGap * 0.7;
  const lowerY = cornerY - mouthArch + mouthGap;
  return `M16.5 ${cornerY}C19 ${upperY} 29 ${upperY} 31.5 ${cornerY}C29 ${lowerY} 19 ${lowerY} 16.5 ${cornerY}Z`;
}

/** Draws the face for a pain `level` from 1 to 10, `size` dp square. */
export function PainFace({ level, size, color }) {
  const expression = EXPRESSIONS[level - 1];
  const halfFacePath = buildHalfFacePath(expression);

  // The View stacks the face above an absolutely positioned background.
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          fill="none"
          stroke={color}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={24} cy={24} r={22} />
          <Path d={halfFacePath} />
          <Path d={halfFacePath} transform={MIRROR_TRANSFORM} />
          <Path d={buildMouthPath(expression)} fill={color} />
        </G>
      </Svg>
    </View>
  );
}
