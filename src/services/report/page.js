import { strings } from '../../i18n/strings';
import { renderBilingualLine } from './markup';
import { renderMessageSections, renderUrgentSection } from './messageSections';
import { renderPainSection } from './painSection';
import { renderStyleSheet } from './styleSheet';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const { report } = strings;

// The app stores no name, so the page leaves room to write one by hand.
function renderBlankField(fieldKey) {
  return `<div class="field">${report.ar[fieldKey]} / <span lang="en">${report.en[fieldKey]}</span></div>`;
}

function renderHeader({ now }) {
  return `<header>
    ${renderBilingualLine('title', language => report[language].title)}
    ${renderBilingualLine('muted', language => report[language].formatTimestamp(new Date(now)))}
    <div class="columns">${renderBlankField('name')}${renderBlankField('room')}</div>
  </header>`;
}

function renderCommunicationSection({ noteKeys }) {
  const notes = noteKeys.map(noteKey =>
    renderBilingualLine('note', language => report[language].notes[noteKey]),
  );
  return `<section>
    ${renderBilingualLine('heading', language => report[language].communication)}
    ${notes.join('')}
  </section>`;
}

function renderCoverage({ entryCount, oldestEntry }) {
  if (oldestEntry === null) {
    return '';
  }
  return renderBilingualLine('caption', language =>
    report[language].formatCoverage(entryCount, new Date(oldestEntry.spokenAt)),
  );
}

/** Returns a self-contained HTML document. `fontData` is `{ regular, bold }` in base64. */
export function renderPage(content, fontData) {
  return `<!DOCTYPE html>
<html lang="ar" dir="rtl">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${report.en.title}</title>
  <style>${renderStyleSheet(fontData)}</style>
</head>
<body>
  <main>
    ${renderHeader(content)}
    ${renderUrgentSection(content)}
    ${renderCommunicationSection(content)}
    ${renderPainSection(content)}
    ${renderMessageSections(content)}
    <footer>
      ${renderCoverage(content)}
      ${renderBilingualLine('caption', language => report[language].disclaimer)}
    </footer>
  </main>
</body>
</html>`;
}
