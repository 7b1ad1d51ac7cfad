import { BUTTON_SIZE, GAP, getFontStepSizes, NARROW_GAP } from './sizes';

const HEADER_HEIGHT = 56;
const MIN_TOOLBAR_WIDTH = 4 * BUTTON_SIZE + 3 * NARROW_GAP;
const ONE_HANDED_WIDTH_RATIO = 0.83;
const MAX_ONE_HANDED_WIDTH = 460;

function getOneHandedWidth(fullWidth) {
  const width = Math.round(fullWidth * ONE_HANDED_WIDTH_RATIO);
  return Math.min(Math.max(width, MIN_TOOLBAR_WIDTH), MAX_ONE_HANDED_WIDTH);
}

/**
 * Divides the window of a speaker screen, from the top: header, reading area
 * (one-handed mode only), content and toolbar. The layout is right-to-left, so
 * `start` is the physical right and `end` the physical left.
 */
export function computeFrameLayout({
  windowSize,
  insets,
  fontStep,
  oneHanded,
  handSide,
  hasToolbar,
}) {
  const margin = windowSize.width < 380 ? 8 : 12;
  const margins = { start: insets.right + margin, end: insets.left + margin };
  const fullWidth = windowSize.width - margins.start - margins.end;
  const width = oneHanded ? getOneHandedWidth(fullWidth) : fullWidth;
  const isLeftHanded = oneHanded && handSide === 'left';

  const headerBottom = insets.top + HEADER_HEIGHT;
  const contentTop = Math.max(
    headerBottom + GAP,
    oneHanded ? Math.ceil(windowSize.height / 3) : 0,
  );
  const bottomPadding = Math.max(insets.bottom, GAP);
  const toolbarHeight = bottomPadding + (hasToolbar ? GAP + BUTTON_SIZE : 0);

  return {
    ...getFontStepSizes(fontStep),
    fontStep,
    isOneHanded: oneHanded,
    isLeftHanded,
    windowSize,
    margins,
    fullWidth,
    headerTop: insets.top,
    headerBottom,
    readingHeight: contentTop - headerBottom,
    contentStart: margins.start + (isLeftHanded ? fullWidth - width : 0),
    content: {
      width,
      height: windowSize.height - contentTop - GAP - toolbarHeight,
    },
    toolbarHeight,
    bottomPadding,
  };
}
