import {
  selectDefaultRange,
  summarizePainReadings,
} from '../../domain/painReadings';
import { strings } from '../../i18n/strings';
import { renderBilingualLine, renderPainChip, renderTimestamp } from './markup';
import { renderGroupList } from './messageList';
import { renderPainChart } from './painChartSvg';

const { report, usageLog } = strings;

function renderHighestReading({ level, time }) {
  return `<div class="reading">
    ${renderPainChip(level)}
    <span>${usageLog.ar.chart.highest} / <span lang="en">${usageLog.en.chart.highest}</span></span>
    ${renderTimestamp(new Date(time))}
  </div>`;
}

function renderChartSummary({ readings, now }) {
  if (readings.length === 0) {
    return '';
  }
  const summary = summarizePainReadings(readings);
  return (
    renderBilingualLine('subheading', language =>
      usageLog.formatLatestReadings(summary, now, language),
    ) +
    renderBilingualLine('caption', language => report[language].timeDirection)
  );
}

function renderChartBody({ readings, range, now }) {
  if (readings.length === 0) {
    return renderBilingualLine('placeholder', language => {
      const { chart } = usageLog[language];
      return chart.formatEmpty(chart.ranges[range]);
    });
  }
  return (
    renderPainChart({ readings, range, now }) +
    renderHighestReading(summarizePainReadings(readings).highest)
  );
}

function renderCard(getTitle, bodyHtml) {
  return `<div class="card">${renderBilingualLine('subheading', getTitle)}${bodyHtml}</div>`;
}

export function renderPainSection({ painReadings, bodyPartMessages, now }) {
  const range = selectDefaultRange(painReadings);
  const readings = painReadings[range];
  const chartCard = renderCard(
    language =>
      report[language].formatRange(usageLog[language].chart.ranges[range]),
    renderChartBody({ readings, range, now }),
  );
  const bodyPartCard = renderCard(
    language => report[language].formatWeekScope(report[language].bodyParts),
    renderGroupList(bodyPartMessages),
  );

  return `<section>
    ${renderBilingualLine('heading', language => report[language].pain)}
    ${renderChartSummary({ readings, now })}
    <div class="columns">${chartCard}${bodyPartCard}</div>
  </section>`;
}
