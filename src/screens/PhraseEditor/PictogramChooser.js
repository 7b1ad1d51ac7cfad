import X from 'lucide-react-native/icons/x';
import { FlatList, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppModal } from '../../components/AppModal';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PhrasePicture } from '../../components/PhrasePicture';
import { Fill, Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { strings } from '../../i18n/strings';
import { radii } from '../../theme/theme';
import { PICTOGRAM_OPTIONS } from './pictogramOptions';

const MAX_PANEL_WIDTH = 600;
const MIN_COLUMN_WIDTH = 96;

const Panel = styled(Card)`
  width: 100%;
  max-width: ${MAX_PANEL_WIDTH}px;
  height: 85%;
  align-self: center;
`;

const Header = styled(Row)`
  padding-vertical: 8px;
  padding-start: 16px;
  padding-end: 4px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.outline};
`;

const Option = styled(Touchable)`
  width: ${({ $columnCount }) => 100 / $columnCount}%;
  align-items: center;
  gap: 4px;
  padding: 8px 2px;
  border-width: 2px;
  border-radius: ${radii.button}px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : 'transparent'};
`;

const OptionLabel = styled(AppText)`
  width: 100%;
`;

const GRID_STYLE = { padding: 8 };

export function PictogramChooser({
  selectedIcon,
  category,
  onSelect,
  onClose,
}) {
  const { width } = useWindowDimensions();
  const columnCount = Math.floor(
    Math.min(width, MAX_PANEL_WIDTH) / MIN_COLUMN_WIDTH,
  );

  function renderOption({ item: { picture, label } }) {
    const isSelected = picture.icon === selectedIcon;
    return (
      <Option
        accessibilityRole="radio"
        accessibilityLabel={label}
        aria-checked={isSelected}
        $columnCount={columnCount}
        $isSelected={isSelected}
        onPress={() => onSelect(picture)}
      >
        <PhrasePicture picture={picture} category={category} size={64} />
        <OptionLabel variant="caption" align="center" numberOfLines={2}>
          {label}
        </OptionLabel>
      </Option>
    );
  }

  return (
    <AppModal onClose={onClose} onBackdropPress={onClose}>
      <Panel accessibilityViewIsModal onAccessibilityEscape={onClose}>
        <Header>
          <Fill>
            <AppText accessibilityRole="header" variant="headline">
              {strings.phraseEditor.picture.choosePictogram}
            </AppText>
          </Fill>
          <IconButton Icon={X} label={strings.common.close} onPress={onClose} />
        </Header>
        <FlatList
          // FlatList must remount when numColumns changes.
          key={columnCount}
          numColumns={columnCount}
          data={PICTOGRAM_OPTIONS}
          keyExtractor={({ picture }) => picture.icon}
          renderItem={renderOption}
          windowSize={5}
          contentContainerStyle={GRID_STYLE}
        />
      </Panel>
    </AppModal>
  );
}
