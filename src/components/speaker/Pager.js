import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useServices } from '../../context/ServicesContext';
import { divideLength } from '../../domain/layout/gridLayout';
import { BUTTON_SIZE } from '../../domain/layout/sizes';
import { strings } from '../../i18n/strings';
import { AppText } from '../AppText';
import { Column, Fill, Row } from '../Flex';
import { SpeakerButton } from './SpeakerButton';

const POSITION_WIDTH = 96;

/** `describeHiddenItems(direction, targetIndex)` optionally gives a button `{ text, picture }`. */
export function Pager({ routeId, grid, pageIndex, describeHiddenItems }) {
  const { routeStore } = useServices();
  const { paging } = strings.speaker;
  const buttonSize = grid.hasSidePager
    ? { width: BUTTON_SIZE, height: divideLength(grid.height, 2, grid.gap) }
    : {
        width: divideLength(grid.width, 2, POSITION_WIDTH),
        height: BUTTON_SIZE,
      };

  function renderButton(direction, Icon, targetIndex) {
    const hasTarget = targetIndex >= 0 && targetIndex < grid.pageCount;
    const hiddenItems = hasTarget
      ? describeHiddenItems?.(direction, targetIndex)
      : null;
    return (
      <SpeakerButton
        {...buttonSize}
        changesLayout
        Icon={Icon}
        label={
          hiddenItems
            ? `${paging[direction]}: ${hiddenItems.text}`
            : paging[direction]
        }
        visibleLabel={hiddenItems?.text ?? null}
        picture={hiddenItems?.picture}
        variantName="pager"
        disabled={!hasTarget}
        testID={`page-${direction}`}
        onPress={() => routeStore.setPageIndex(routeId, targetIndex)}
      />
    );
  }

  const previousButton = renderButton('previous', ChevronUp, pageIndex - 1);
  const nextButton = renderButton('next', ChevronDown, pageIndex + 1);

  if (grid.hasSidePager) {
    return (
      <Column $gap={grid.gap}>
        {previousButton}
        {nextButton}
      </Column>
    );
  }
  return (
    <Row>
      {previousButton}
      <Fill>
        <AppText isBold align="center" color="onSurfaceVariant" size={17}>
          {paging.formatPosition(pageIndex + 1, grid.pageCount)}
        </AppText>
      </Fill>
      {nextButton}
    </Row>
  );
}
