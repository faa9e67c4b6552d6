import { PALETTES, TONE_COLORS } from '@/tokens/colors';

import type { Markup } from './markup';

export const PRINT_COLORS = PALETTES.light;

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { foreground, background }]) =>
    `.${tone} { color: ${PRINT_COLORS[foreground]}; background: ${PRINT_COLORS[background]}; }`,
);

/** The body's padding is the page margin, because iOS and Android treat `@page` margins differently. */
export const REPORT_STYLES: Markup = {
  source: `<style>
    @page { margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { font-size: 11.5px; -webkit-text-size-adjust: none; }
    html.dense { font-size: 9.5px; }
    body {
      padding: 36px 44px; color: ${PRINT_COLORS.text}; line-height: 1.3;
      font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums;
    }
    header { padding-bottom: 0.9rem; border-bottom: 2px solid ${PRINT_COLORS.primary}; font-size: 17px; }
    header b { flex: 1; }
    h1 { font-size: 19px; }
    h2 { font-size: 1.05rem; }
    dl { display: flex; gap: 2.4rem; margin: 0.9rem 0; white-space: nowrap; }
    dl > :first-child { flex: 1; min-width: 0; white-space: normal; overflow-wrap: break-word; }
    dd b { font-size: 1.25rem; white-space: pre-wrap; }
    dt, .muted { color: ${PRINT_COLORS.textMuted}; }
    main { display: flex; flex-wrap: wrap; gap: 0.7rem; }
    section { flex: 1 1 40%; padding: 0.7rem 1rem; border: 1px solid ${PRINT_COLORS.border}; border-radius: 8px; }
    section > * + * { margin-top: 0.35rem; }
    section.wide { flex-basis: 100%; }
    .dense main { gap: 0.5rem; }
    .dense section { padding: 0.5rem 1rem; }
    .line { display: flex; align-items: center; justify-content: space-between; gap: 0.8rem; }
    .row { padding-top: 0.35rem; border-top: 1px dashed ${PRINT_COLORS.border}; }
    .figure { font-size: 2.2rem; line-height: 1.15; }
    .badge { padding: 0.15rem 0.7rem; border-radius: 1rem; font-weight: bold; white-space: nowrap; }
    .tiles { display: grid; grid-template-columns: repeat(3, 1fr); gap: 0.3rem; }
    .tile { display: flex; flex-wrap: wrap; justify-content: center; align-content: space-between; gap: 0 2rem; padding: 0.25rem 0.1rem; border-radius: 4px; font-size: 0.9rem; text-align: center; }
    .flagged .marker::after { content: ''; display: inline-block; margin: 0 0 0.1em 0.4em; border: 2px solid; border-radius: 50%; }
    .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 0.5rem 1.6rem; }
    .spaces { display: grid; grid-template-columns: 1fr 7.5rem 1fr; align-items: center; gap: 0.2rem 1.2rem; }
    .quadrant { padding: 0.45rem 0.8rem; border-radius: 6px; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 0.08rem 0.4rem; border-bottom: 1px solid ${PRINT_COLORS.border}; text-align: right; }
    th { color: ${PRINT_COLORS.textMuted}; font-size: 0.9rem; font-weight: normal; }
    th:first-child, td:first-child { text-align: left; }
    .arch { display: flex; justify-content: center; }
    .tooth { display: flex; flex-direction: column; width: 8.33%; text-align: center; }
    .tooth.right + .tooth.left { border-left: 1px dashed ${PRINT_COLORS.inputBorder}; }
    .upper .tooth { flex-direction: column-reverse; }
    .tooth svg { width: 100%; height: 5.2rem; }
    .dense .tooth svg { height: 3.6rem; }
    .tooth b { font-size: 1.1rem; }
    .caption { text-align: center; }
    footer { margin-top: 0.8rem; font-size: 0.9rem; }
    footer p + p { margin-top: 0.3rem; }
    ${TONE_RULES.join('\n')}
  </style>`,
};
