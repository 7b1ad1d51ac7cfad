import { countLines, fitFontSizeToBox, getLineHeight } from '../textMetrics';
import { GAP } from './sizes';

export const BANNER_PADDING = 12;
export const NOTICE_ICON_SIZE = 40;
export const NOTICE_CLOSE_ICON_SIZE = 22;
export const NOTICE_FONT_SIZE = 16;
export const NOTICE_ENGLISH_FONT_SIZE = 12;
export const TRANSLATION_FONT_SIZE = 18;
const MAX_FONT_SIZE = 44;

function measureTextHeight(text, fontSize, width) {
  return countLines(text, fontSize, width) * getLineHeight(fontSize);
}

function measureNoticeHeight(notice, width) {
  const textWidth = width - NOTICE_ICON_SIZE - NOTICE_CLOSE_ICON_SIZE - 2 * GAP;
  const textHeight = measureTextHeight(notice, NOTICE_FONT_SIZE, textWidth);
  return (
    Math.max(textHeight, NOTICE_ICON_SIZE) +
    getLineHeight(NOTICE_ENGLISH_FONT_SIZE)
  );
}

/** The size of a banner that shows a whole message, above an optional `notice`. */
export function computeBannerLayout(frame, { text, textEn }, notice) {
  const width = frame.fullWidth - 2 * BANNER_PADDING;
  const fontSize = fitFontSizeToBox(text, MAX_FONT_SIZE, {
    width,
    height: frame.windowSize.height / 3,
  });
  const translationHeight = textEn ? getLineHeight(TRANSLATION_FONT_SIZE) : 0;
  const noticeHeight = notice ? measureNoticeHeight(notice, width) : 0;

  return {
    fontSize,
    height:
      measureTextHeight(text, fontSize, width) +
      translationHeight +
      noticeHeight +
      2 * GAP,
  };
}

/**
 * A banner sits under the header. Over a stacked Yes and No it sits between them,
 * so that it hides the centre of neither and takes no more taps from Yes than No.
 */
export function computeBannerTop(frame, height, isOverAnswers) {
  const { content, headerBottom, isOneHanded } = frame;
  const isBetweenAnswers =
    isOverAnswers && !isOneHanded && content.height >= content.width;
  const offset = isBetweenAnswers ? (content.height - height) / 2 : 0;
  return headerBottom + GAP + offset;
}
