import type { ToothField } from '@/domain/analysis/analysisField';
import { type Arch, ARCHES } from '@/domain/dentition/arch';
import {
  ARCH_QUADRANTS,
  isRightTooth,
  mapQuadrants,
  type Quadrant,
} from '@/domain/dentition/tooth';
import type { Analysis } from '@/helpers/analyses/analysis';
import { getArchDrawing } from '@/helpers/analyses/archDrawing';
import {
  type ChartRow,
  formatRowCaption,
  formatSpaceHeading,
  getChartRows,
  getSpaceFields,
} from '@/helpers/analyses/chartLayout';
import type { Drawing } from '@/helpers/analyses/drawing';
import { formatLength } from '@/helpers/analyses/quantity';
import { getToothDrawing } from '@/helpers/analyses/toothDrawing';
import type { Localizer } from '@/i18n/localizer';

import { html, type Markup } from './markup';
import { renderQuantity } from './renderSection';
import { PRINT_COLORS } from './reportStyles';

function renderDrawing({ viewBox, paths }: Drawing): Markup {
  const elements = paths.map(
    ({ d, transform, fill, stroke, strokeWidth, strokeDasharray = 'none' }) =>
      html`<path
        d="${d}"
        transform="${transform}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${strokeDasharray}"
      />`,
  );
  return html`<svg viewBox="${viewBox}">${elements}</svg>`;
}

export function renderToothChart(
  localizer: Localizer,
  { method, results, values }: Analysis,
): Markup {
  const { t } = localizer;
  const flaggedTeeth = method.getFlaggedTeeth?.(results) ?? [];

  function renderTooth({ id, fdi }: ToothField): Markup {
    const highlight = flaggedTeeth.includes(fdi) ? 'flagged' : 'none';
    return html`<div class="tooth ${isRightTooth(fdi) ? 'right' : 'left'}">
      ${renderDrawing(getToothDrawing(fdi, highlight, PRINT_COLORS))}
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
  const quadrantResults = mapQuadrants((quadrant) =>
    method.getQuadrantResult?.(localizer, results, quadrant),
  );

  function renderQuadrant(quadrant: Quadrant): Markup {
    const result = quadrantResults[quadrant];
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

  function renderArch(arch: Arch): Markup[] {
    const [right, left] = ARCH_QUADRANTS[arch].map(renderQuadrant);
    const drawing = getArchDrawing(
      arch,
      method.fields,
      ({ quadrant }) => quadrantResults[quadrant]?.tone ?? 'neutral',
      PRINT_COLORS,
    );
    return [right, renderDrawing(drawing), left];
  }

  return html`<section class="wide">
    <h2>${formatSpaceHeading(localizer, method)}</h2>
    <div class="spaces">${ARCHES.map(renderArch)}</div>
  </section>`;
}
