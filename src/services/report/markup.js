import { formatDay, formatTime } from '../../i18n/formatDate';
import { getPainColors } from '../../theme/palettes';

/** Arabic at the right edge and English at the left; `getHtml` takes the language. */
export function renderBilingualLine(className, getHtml) {
  return `<div class="bilingual ${className}">
    <span>${getHtml('ar')}</span>
    <span lang="en" dir="ltr">${getHtml('en')}</span>
  </div>`;
}

export function renderPainChip(level) {
  const { fill, text } = getPainColors(level);
  return `<b class="chip" dir="ltr" style="background: ${fill}; color: ${text}">${level}/10</b>`;
}

export function renderTimestamp(date) {
  return renderBilingualLine(
    'caption timestamp',
    language =>
      `${formatDay(date, language)} <b>${formatTime(date, language)}</b>`,
  );
}
