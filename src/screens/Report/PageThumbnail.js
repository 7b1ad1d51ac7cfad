import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { getPainColors, lightPalette as colors } from '../../theme/palettes';

const CHART_POINTS = [
  { x: 52, y: 46, level: 3 },
  { x: 39, y: 42, level: 5 },
  { x: 26, y: 37, level: 8 },
  { x: 12, y: 44, level: 4 },
];

/** A decorative drawing of the page. Paper is white in both themes. */
export function PageThumbnail() {
  return (
    <Svg aria-hidden width={64} height={88} fill="none" strokeLinecap="round">
      <Rect
        x={0.5}
        y={0.5}
        width={63}
        height={87}
        rx={6}
        fill={colors.surface}
        stroke={colors.tileOutline}
      />
      <Path d="M9 11h14M41 11h14" stroke={colors.primary} strokeWidth={4} />
      <Path
        d="M9 28h46M9 56h19M36 56h19"
        stroke={colors.primaryContainer}
        strokeWidth={4}
      />
      <Path
        d="M8 19h19M37 19h19M8 64h21M35 64h21M14 71h15M41 71h15M10 78h19M38 78h18"
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Polyline
        points={CHART_POINTS.map(({ x, y }) => `${x},${y}`).join(' ')}
        stroke={colors.tileOutline}
      />
      {CHART_POINTS.map(({ x, y, level }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={getPainColors(level).fill} />
      ))}
    </Svg>
  );
}
