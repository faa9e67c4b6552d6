import { clsx } from 'clsx';

import type { Gauge } from '@/helpers/analyses/gauge';
import { formatQuantity, type Quantity } from '@/helpers/analyses/quantity';
import type {
  ResultRow,
  ResultSection,
  ResultTable,
  ResultTableRow,
  ResultTile,
} from '@/helpers/analyses/resultSection';
import type { Localizer } from '@/i18n/localizer';
import { type Tone, TONE_COLORS } from '@/tokens/colors';

import { html, type Markup } from './markup';
import { PRINT_COLORS } from './reportStyles';

export function renderQuantity(localizer: Localizer, quantity: Quantity): Markup {
  return html`<b>${formatQuantity(localizer, quantity)}</b>`;
}

function renderGauge({ band, ticks, markerLeft }: Gauge, tone: Tone = 'neutral'): Markup {
  const { card, border, normBand, textMuted } = PRINT_COLORS;
  const markerColor = PRINT_COLORS[TONE_COLORS[tone].foreground];
  return html`<svg width="100%" height="32" overflow="visible">
    <rect y="5" width="100%" height="6" rx="3" fill="${border}" />
    <rect x="${band.left}" y="4" width="${band.width}" height="8" rx="4" fill="${normBand}" />
    <g fill="${markerColor}" stroke="${card}" stroke-width="2">
      ${markerLeft && html`<circle cx="${markerLeft}" cy="8" r="7" />`}
    </g>
    <g text-anchor="middle" font-size="10" fill="${textMuted}">
      ${ticks.map(({ left, label }) => html`<text x="${left}" y="28">${label}</text>`)}
    </g>
  </svg>`;
}

function renderTile(localizer: Localizer, { label, quantity, isFlagged }: ResultTile): Markup {
  return html`<div class="tile ${isFlagged ? 'flagged warning' : 'neutral'}">
    <span>${label}</span><b class="marker">${formatQuantity(localizer, quantity)}</b>
  </div>`;
}

function renderRow({ label, value }: ResultRow): Markup {
  return html`<div class="line row"><span>${label}</span><b>${value}</b></div>`;
}

function renderTableRow({ cells: [label, ...values], isFlagged }: ResultTableRow): Markup {
  return html`<tr class="${clsx(isFlagged && 'flagged warning')}">
    <td><b class="marker">${label}</b></td>
    ${values.map((value) => html`<td>${value}</td>`)}
  </tr>`;
}

function renderTable({ columns, rows }: ResultTable): Markup {
  return html`<table>
    <tr>
      ${columns.map((column) => html`<th>${column}</th>`)}
    </tr>
    ${rows.map(renderTableRow)}
  </table>`;
}

export function renderSection(localizer: Localizer, section: ResultSection): Markup {
  const { title, verdict, figure, gauge, tiles, rows, tables, note } = section;
  const figureLine =
    figure &&
    html`<div class="line">
      <span class="figure">${renderQuantity(localizer, figure)}</span>
      <span class="muted">${figure.caption}</span>
    </div>`;

  return html`<section class="${clsx(tables && 'wide')}">
    <div class="line">
      <h2>${title}</h2>
      ${verdict && html`<span class="badge ${verdict.tone}">${verdict.label}</span>`}
    </div>
    ${[
      figureLine,
      gauge && renderGauge(gauge, verdict?.tone),
      tiles && html`<div class="tiles">${tiles.map((tile) => renderTile(localizer, tile))}</div>`,
      rows?.map(renderRow),
      tables && html`<div class="columns">${tables.map(renderTable)}</div>`,
      note && html`<p class="muted">${note}</p>`,
    ]}
  </section>`;
}
