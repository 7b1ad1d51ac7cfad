import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  DOT_DIAMETER,
  MARKER_RADIUS,
  RING_RADIUS,
} from '../../domain/painChartGeometry';
import { getPainColors } from '../../theme/palettes';
import { fonts } from '../../theme/theme';

const DIGIT_SIZE = 12;
const DIGIT_BASELINE_OFFSET = 4;

function LevelNumber({ point, fontFamily, color }) {
  return (
    <SvgText
      x={point.x}
      y={point.y + DIGIT_BASELINE_OFFSET}
      fill={color}
      fontFamily={fontFamily}
      fontSize={DIGIT_SIZE}
      textAnchor="middle"
    >
      {point.level}
    </SvgText>
  );
}

function Marker({ point }) {
  const { colors } = useTheme();
  const { fill, text } = getPainColors(point.level);
  return (
    <G testID={`pain-marker-${point.level}`}>
      <Circle
        cx={point.x}
        cy={point.y}
        r={MARKER_RADIUS}
        fill={fill}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <LevelNumber point={point} fontFamily={fonts.bold} color={text} />
    </G>
  );
}

export function PainPlot({ geometry, width, height }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} fill="none">
      <Path d={geometry.gridPath} stroke={colors.outline} />
      {geometry.levelLabels.map(point => (
        <LevelNumber
          key={point.level}
          point={point}
          fontFamily={fonts.regular}
          color={colors.onSurfaceVariant}
        />
      ))}
      <Path
        d={geometry.linePath}
        stroke={colors.tileOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {geometry.dotPaths.map(({ level, path }) => (
        <Path
          key={level}
          d={path}
          stroke={getPainColors(level).fill}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
        />
      ))}
      {geometry.markers.map(point => (
        <Marker key={`${point.x} ${point.y}`} point={point} />
      ))}
      <Circle
        testID="pain-latest-ring"
        cx={geometry.latestPoint.x}
        cy={geometry.latestPoint.y}
        r={RING_RADIUS}
        stroke={colors.onSurface}
        strokeWidth={2}
      />
    </Svg>
  );
}
