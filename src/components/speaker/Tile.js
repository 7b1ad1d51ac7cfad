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
  const { targetVariants } = useTheme();
  return (
    <TapTarget
      label={label}
      width={shape.width}
      height={shape.height}
      variant={isAccented ? targetVariants.accent : targetVariants.tile}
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
