import { strings } from '../../i18n/strings';
import { renderBilingualLine, renderTimestamp } from './markup';
import {
  renderCount,
  renderGroupList,
  renderList,
  renderMessage,
} from './messageList';

const { report } = strings;

export function renderUrgentSection({ urgentMessages }) {
  if (urgentMessages.length === 0) {
    return '';
  }
  const heading = renderBilingualLine('heading', language =>
    report[language].formatWeekScope(report[language].urgent),
  );
  return `<section class="urgent">${heading}${renderGroupList(urgentMessages)}</section>`;
}

export function renderMessageSections({ frequentMessages, latestEntries }) {
  const frequentRows = frequentMessages.map(
    ({ entry, count }) => renderMessage(entry) + renderCount(count),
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
      ${renderBilingualLine('caption', language => report[language].latestScope)}
      ${renderList(latestRows)}
    </section>
  </div>`;
}
