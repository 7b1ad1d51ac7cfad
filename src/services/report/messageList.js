import escapeHtml from 'escape-html';
import { findEnglishText } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';
import { renderBilingualLine, renderTimestamp } from './markup';

const { report } = strings;

function renderEnglishLine(entry) {
  const textEn = findEnglishText(entry);
  return textEn
    ? `<div class="translation" lang="en"><span dir="ltr">${escapeHtml(textEn)}</span></div>`
    : `<div class="untranslated" lang="en">${report.en.untranslated[entry.source] ?? ''}</div>`;
}

/** The only function that writes users' text into the page. */
export function renderMessage(entry) {
  return `<div class="message">
    <div class="spoken"><bdi>${escapeHtml(entry.text)}</bdi></div>
    ${renderEnglishLine(entry)}
  </div>`;
}

export function renderCount(count) {
  return `<b class="chip count" dir="ltr">×${count}</b>`;
}

export function renderList(rows) {
  if (rows.length === 0) {
    return renderBilingualLine(
      'placeholder',
      language => report[language].noMessages,
    );
  }
  return `<ol>${rows.map(row => `<li>${row}</li>`).join('')}</ol>`;
}

/** Each `{ entry, count }` of `groups` with its time and, if repeated, its count. */
export function renderGroupList(groups) {
  return renderList(
    groups.map(
      ({ entry, count }) =>
        renderMessage(entry) +
        (count > 1 ? renderCount(count) : '') +
        renderTimestamp(new Date(entry.spokenAt)),
    ),
  );
}
