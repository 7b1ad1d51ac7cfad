import { lightPalette as colors } from '../../theme/palettes';

// The sheet fits the narrowest and the shortest page that it is printed on. In
// CSS pixels, A4 is 744 x 1052 in WebKit, and Letter is 816 x 1056 in Chromium.
const SHEET_WIDTH = 690;
const SHEET_HEIGHT = 1024;

// With `swap`, text is visible even if printing starts before the font is decoded.
function renderFontFace(weight, base64) {
  return `@font-face {
    font-family: Report;
    font-weight: ${weight};
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}

export function renderStyleSheet({ regular, bold }) {
  return `
  ${renderFontFace(400, regular)}
  ${renderFontFace(700, bold)}
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    color: ${colors.onSurface};
    font: 12px/18px Report, sans-serif;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  main {
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: ${SHEET_WIDTH}px;
    height: ${SHEET_HEIGHT}px;
    margin: 0 auto;
    padding-top: 36px;
  }
  footer { margin-top: auto; padding-top: 4px; border-top: 1px solid ${colors.outline}; }

  .bilingual { display: flex; justify-content: space-between; padding-inline: 8px; white-space: nowrap; }
  .columns, .urgent ol { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 14px; }
  .title { color: ${colors.primary}; font-size: 24px; line-height: 34px; font-weight: 700; }
  .heading {
    margin-bottom: 3px;
    border-radius: 7px;
    background: ${colors.primaryContainer};
    font-size: 14px;
    line-height: 25px;
    font-weight: 700;
  }
  .urgent .heading { background: ${colors.help}; }
  .subheading { font-weight: 700; }
  .muted, .caption, .field, .placeholder, .untranslated { color: ${colors.onSurfaceVariant}; }
  .caption { font-size: 10px; line-height: 16px; }
  .note { font-size: 13px; line-height: 18px; }
  .field { margin: 8px 8px 0; border-bottom: 1px solid ${colors.tileOutline}; }
  .placeholder { flex: 1; flex-direction: column; align-items: center; justify-content: center; padding: 24px; }
  .timestamp { flex-direction: column; align-items: flex-end; margin-inline-start: auto; line-height: 14px; }
  .chip { min-width: 44px; margin-inline: 8px; border-radius: 10px; background: ${colors.surfaceVariant}; line-height: 20px; text-align: center; }
  .count { min-width: 32px; padding-inline: 4px; }
  .count:not(:last-child) { margin: 0; }

  .card { display: flex; flex-direction: column; margin-top: 3px; padding-top: 4px; border: 1px solid ${colors.outline}; border-radius: 10px; }
  .reading { display: flex; align-items: center; height: 32px; border-top: 1px solid ${colors.outline}; }
  svg { margin: 0 auto 3px; fill: ${colors.onSurfaceVariant}; font-size: 10px; text-anchor: middle; }
  path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
  .grid { stroke: ${colors.outline}; }
  .line { stroke: ${colors.tileOutline}; stroke-width: 1.5; }
  .ring { fill: none; stroke: ${colors.onSurface}; stroke-width: 2; }
  .marker { font-size: 12px; font-weight: 700; }
  .marker circle { stroke: ${colors.surface}; stroke-width: 1.5; }

  li { display: flex; align-items: center; min-height: 38px; padding-block: 1px; }
  li + li { border-top: 1px solid ${colors.outline}; }
  .urgent li { margin-top: 3px; border: 1px solid ${colors.help}; border-radius: 7px; background: ${colors.warningContainer}; }
  .message { flex: 1; min-width: 0; padding-inline-start: 8px; }
  .spoken {
    display: -webkit-box;
    overflow: hidden;
    max-height: 32px;
    line-height: 16px;
    font-weight: 700;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .translation { font-size: 11px; line-height: 15px; white-space: nowrap; }
  .untranslated { font-size: 10px; line-height: 12px; }`;
}
