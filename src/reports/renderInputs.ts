import type { ToothField } from '@/domain/analysis/analysisField';
import { isRightTooth, type Quadrant, QUADRANTS } from '@/domain/dentition/tooth';
import type { Analysis } from '@/helpers/analyses/analysis';
import {
  type ChartRow,
  formatRowCaption,
  getChartRows,
  getSpaceFields,
} from '@/helpers/analyses/chartLayout';
import { formatLength } from '@/helpers/analyses/quantity';
import { getToothDrawing, type ToothHighlight } from '@/helpers/analyses/toothDrawing';
import type { Localizer } from '@/i18n/localizer';

import { html, type Markup } from './markup';
import { renderQuantity } from './renderSection';
import { PRINT_COLORS } from './reportStyles';

function renderSilhouette(fdi: number, highlight: ToothHighlight): Markup {
  const drawing = getToothDrawing(fdi, highlight, PRINT_COLORS);
  const paths = drawing.paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" />`,
  );
  return html`<svg viewBox="${drawing.viewBox}">
    <g transform="${drawing.transform}">${paths}</g>
  </svg>`;
}

export function renderToothChart(
  localizer: Localizer,
  { method, results, values }: Analysis,
): Markup {
  const { t } = localizer;
  const flaggedTeeth = method.getFlaggedTeeth?.(results) ?? [];

  function renderTooth({ id, fdi }: ToothField): Markup {
    return html`<div class="tooth ${isRightTooth(fdi) ? 'right' : 'left'}">
      ${renderSilhouette(fdi, flaggedTeeth.includes(fdi) ? 'flagged' : 'none')}
      <span class="muted">${fdi}</span>
      <b>${formatLength(localizer, values.lengthsMm[id])}</b>
    </div>`;
  }

  function renderArch(row: ChartRow): Markup[] {
    const caption = html`<p class="caption">
      ${formatRowCaption(localizer, row, values.lengthsMm)}
    </p>`;
    const teeth = html`<div class="arch ${row.arch}">${row.fields.map(renderTooth)}</div>`;
    return row.arch === 'upper' ? [caption, teeth] : [teeth, caption];
  }

  return html`<section class="wide">
    <div class="line">
      <span class="muted">${t('analyses:chart.right')}</span>
      <h2>${t('reports:widths')}</h2>
      <span class="muted">${t('analyses:chart.left')}</span>
    </div>
    ${getChartRows(method.fields).map(renderArch)}
  </section>`;
}

export function renderSpaces(
  localizer: Localizer,
  { method, results, values }: Analysis,
): Markup | null {
  const { t } = localizer;
  const fields = getSpaceFields(method.fields);
  if (fields.length === 0) return null;

  function renderQuadrant(quadrant: Quadrant): Markup {
    const result = method.getQuadrantResult?.(localizer, results, quadrant);
    const spaces = fields
      .filter((field) => field.quadrant === quadrant)
      .map(({ id, region }) => {
        const length = renderQuantity(localizer, { value: values.lengthsMm[id], unit: 'mm' });
        return html`<span
          >${t(region ? `analyses:space.${region}` : 'reports:space')} ${length}</span
        >`;
      });
    return html`<div class="quadrant ${result?.tone ?? 'neutral'}">
      <div class="line">
        <b>${t(`analyses:quadrant.${quadrant}`)}</b>
        ${result && renderQuantity(localizer, result.figure)}
      </div>
      <div class="line">${spaces}${result?.caption}</div>
    </div>`;
  }

  return html`<section class="wide">
    <h2>${t('analyses:space.heading')}</h2>
    <div class="columns">${QUADRANTS.map(renderQuadrant)}</div>
  </section>`;
}
