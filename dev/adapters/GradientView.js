import { View } from 'react-native';

// A browser would otherwise paint this view over an SVG that follows it.
const BACKGROUND_STYLE = { zIndex: -1 };

export function GradientView({ colors, start, end, style }) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <View style={[style, BACKGROUND_STYLE, { backgroundImage }]} />;
}
