import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Tile } from '../../components/speaker/Tile';

export const MenuTile = memo(function MenuTileView({ section, shape }) {
  const navigation = useNavigation();
  return (
    <Tile
      changesLayout
      label={section.label}
      picture={section.picture}
      category={section.id}
      shape={shape}
      testID={`home-${section.id}`}
      onPress={() =>
        navigation.navigate(section.routeName, { sectionId: section.id })
      }
    />
  );
});
