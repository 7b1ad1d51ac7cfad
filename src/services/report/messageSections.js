import escapeHtml from 'escape-html';
import { findEnglishText } from '../../domain/phraseCatalog';
import { strings } from '../../i18n/strings';
import { renderBilingualLine, renderTimestamp } from './markup';

const { report } = strings;

/** The only function that writes users' text into the page. */
function renderMessage(entry) {
  const textEn = findEnglishText(entry);
  const englishLine = textEn
    ? `<br><bdi lang="en">${escapeHtml(textEn)}</bdi>`
    : '';
  return `<div class="message"><bdi class="spoken">${escapeHtml(entry.text)}</bdi>${englishLine}</div>`;
}

function renderList(rows) {
  if (rows.length === 0) {
    return renderBilingualLine(
      'placeholder',
      language => report[language].noMessages,
    );
  }
  return `<ol>${rows.map(row => `<li>${row}</li>`).join('')}</ol>`;
}

export function renderMessageSections({ frequentMessages, latestEntries }) {
  const frequentRows = frequentMessages.map(
    ({ entry, count }) =>
      `${renderMessage(entry)}<b class="chip" dir="ltr">×${count}</b>`,
  );
  const latestRows = latestEntries.map(
    entry => renderMessage(entry) + renderTimestamp(new Date(entry.spokenAt)),
  );

  return `<div class="columns">
    <section>
      ${renderBilingualLine('heading', language => report[language].frequent)}
      ${renderBilingualLine('caption', language => report[language].frequentScope)}
      ${renderList(frequentRows)}
    </section>
    <section>
      ${renderBilingualLine('heading', language => report[language].latest)}
      ${renderBilingualLine('caption', language => report[language].latestOrder)}
      ${renderList(latestRows)}
    </section>
  </div>`;
}
