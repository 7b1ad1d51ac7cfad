import { useTheme } from 'styled-components/native';
import { radii } from '../../theme/theme';
import { TileFace } from '../TileFace';
import { TapTarget } from './TapTarget';

export function Tile({
  label,
  visibleLabel = label,
  picture,
  category,
  shape,
  isAccented = false,
  ...targetProps
}) {
  const { targetLooks } = useTheme();
  return (
    <TapTarget
      label={label}
      width={shape.width}
      height={shape.height}
      look={isAccented ? targetLooks.accent : targetLooks.tile}
      radius={radii.card}
      {...targetProps}
    >
      <TileFace
        label={visibleLabel}
        picture={picture}
        category={category}
        shape={shape}
      />
    </TapTarget>
  );
}
