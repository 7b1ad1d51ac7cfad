import { PAIN_RANGES, summarizePainReadings } from '../../domain/painReadings';
import { strings } from '../../i18n/strings';
import { renderBilingualLine, renderPainChip, renderTimestamp } from './markup';
import { renderPainChart } from './painChartSvg';

const { report, usageLog } = strings;

function renderPlaceholder(range) {
  return renderBilingualLine('placeholder', language => {
    const { chart } = usageLog[language];
    return chart.formatEmpty(chart.ranges[range]);
  });
}

function renderReading(labelKey, { level, time }) {
  return `<div class="reading">
    ${renderPainChip(level)}
    <span>${usageLog.ar.chart[labelKey]} / <span lang="en">${usageLog.en.chart[labelKey]}</span></span>
    ${renderTimestamp(new Date(time))}
  </div>`;
}

function renderCardBody({ readings, range, now }) {
  if (readings.length === 0) {
    return renderPlaceholder(range);
  }
  const { latest, highest } = summarizePainReadings(readings);
  return (
    renderPainChart({ readings, range, now }) +
    renderReading('latest', latest) +
    renderReading('highest', highest)
  );
}

function renderCard({ painReadings, now }, range) {
  const title = renderBilingualLine('subheading', language =>
    report[language].formatRange(usageLog[language].chart.ranges[range]),
  );
  return `<div class="card">${title}${renderCardBody({ readings: painReadings[range], range, now })}</div>`;
}

function renderCards(content) {
  return `${renderBilingualLine('caption', language => report[language].timeDirection)}
    <div class="columns">${PAIN_RANGES.map(range => renderCard(content, range)).join('')}</div>`;
}

export function renderPainSection(content) {
  const hasReadings = content.painReadings.week.length > 0;
  return `<section>
    ${renderBilingualLine('heading', language => report[language].pain)}
    ${hasReadings ? renderCards(content) : renderPlaceholder('week')}
  </section>`;
}
