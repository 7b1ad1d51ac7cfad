import { Greeting } from '../../components/speaker/Greeting';
import { GridRows } from '../../components/speaker/GridRows';
import { PhraseTile } from '../../components/speaker/PhraseTile';
import { findSection, MENU_SECTIONS } from '../../components/speaker/sections';
import { Column, Fill } from '../../components/Flex';
import { HOME_COLUMN_COUNT } from '../../domain/layout/homeLayout';
import { fitShapeToLabel } from '../../domain/layout/tileFace';
import { useFrameLayout } from '../../hooks/useFrameLayout';
import { formatTileLabel } from '../../i18n/tileLabels';
import { HomeHeading } from './HomeHeading';
import { MenuTile } from './MenuTile';

const WIDE_SECTION = findSection('conversation');
const GRID_SECTIONS = MENU_SECTIONS.filter(section => section !== WIDE_SECTION);

export function SinglePageHome({ layout, mostUsedPhrases }) {
  const { content } = useFrameLayout();
  const { gap, mostUsedShape, menuShape, wideShape } = layout;

  return (
    <Column $gap={gap} style={content}>
      <Fill>
        <HomeHeading hasMostUsed={mostUsedPhrases.length > 0} />
        {mostUsedPhrases.length === 0 ? (
          <Greeting height={2 * mostUsedShape.height} />
        ) : (
          <GridRows columnCount={HOME_COLUMN_COUNT} gap={gap}>
            {mostUsedPhrases.map(phrase => (
              <PhraseTile
                key={phrase.phraseKey}
                isMostUsed
                phrase={phrase}
                shape={
                  fitShapeToLabel(mostUsedShape, formatTileLabel(phrase)) ??
                  mostUsedShape
                }
              />
            ))}
          </GridRows>
        )}
      </Fill>
      <GridRows columnCount={HOME_COLUMN_COUNT} gap={gap}>
        {GRID_SECTIONS.map(section => (
          <MenuTile key={section.id} section={section} shape={menuShape} />
        ))}
      </GridRows>
      <MenuTile section={WIDE_SECTION} shape={wideShape} />
    </Column>
  );
}
