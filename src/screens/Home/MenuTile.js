import { memo } from 'react';
import { Tile } from '../../components/speaker/Tile';
import { useServices } from '../../context/ServicesContext';

export const MenuTile = memo(function MenuTileView({ section, shape }) {
  const { routeStore } = useServices();
  return (
    <Tile
      changesLayout
      label={section.label}
      picture={section.picture}
      category={section.id}
      shape={shape}
      testID={`home-${section.id}`}
      onPress={() => routeStore.openRoute(section.id)}
    />
  );
});
