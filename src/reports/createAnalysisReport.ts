import { clsx } from 'clsx';

import { toCalendarDate } from '@/domain/patient/calendarDate';
import type { Patient } from '@/domain/patient/patient';
import { type Analysis, getResultCardContent } from '@/helpers/analyses/analysis';
import { createFileName } from '@/helpers/createFileName';
import { joinDetails } from '@/helpers/joinDetails';
import {
  formatBirthDate,
  formatPatientAge,
  formatPatientSummary,
} from '@/helpers/patients/patientText';
import type { Localizer } from '@/i18n/localizer';
import type { PdfDocument } from '@/interfaces/DocumentSharer';
import { BRAND_MARK } from '@/tokens/brandMark';

import { html, type Markup } from './markup';
import { renderSpaces, renderToothChart } from './renderInputs';
import { renderSection } from './renderSection';
import { PRINT_COLORS, REPORT_STYLES } from './reportStyles';

/** A report with more table rows needs smaller type to fit one page. */
const MAX_REGULAR_TABLE_ROW_COUNT = 4;

function renderBrandMark(): Markup {
  const { size, cornerRadius, dots } = BRAND_MARK;
  return html`<svg width="30" height="30" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${PRINT_COLORS.primary}" />
    <g fill="${PRINT_COLORS.onPrimary}">
      ${dots.map(({ x, y, radius }) => html`<circle cx="${x}" cy="${y}" r="${radius}" />`)}
    </g>
  </svg>`;
}

function renderFact(label: string, value: string, detail?: string): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd><b>${value}</b></dd>
    <dd>${detail}</dd>
  </div>`;
}

function renderPatient(localizer: Localizer, patient: Patient, analysisDate: string): Markup {
  const { t, formatDate } = localizer;
  const age = formatPatientAge(localizer, patient, analysisDate);
  const summaryWithoutAge = formatPatientSummary(
    localizer,
    { ...patient, birthDate: null },
    analysisDate,
  );
  const birthDate = formatBirthDate(localizer, patient.birthDate);
  return html`<dl>
    ${renderFact(t('reports:patient'), patient.name, joinDetails([summaryWithoutAge, birthDate]))}
    ${renderFact(t('reports:date'), formatDate(analysisDate))}
    ${age && renderFact(t('reports:age'), age)}
  </dl>`;
}

/** Returns one page that fits both A4 and Letter paper. */
export function createAnalysisReport(
  localizer: Localizer,
  analysis: Analysis,
  patient: Patient,
): PdfDocument {
  const { t, localeTag } = localizer;
  const { type } = analysis;
  const analysisDate = toCalendarDate(analysis.createdAt);
  const { mainSections, detailSections, footnote } = getResultCardContent(localizer, analysis);
  const tableRows = detailSections.flatMap(({ tables = [] }) => tables).flatMap(({ rows }) => rows);
  const isDense = tableRows.length > MAX_REGULAR_TABLE_ROW_COUNT;

  const page = html`<!doctype html>
    <html lang="${localeTag}" class="${clsx(isDense && 'dense')}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${t(`analyses:${type}.title`)}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header class="line">
          ${renderBrandMark()}<b>${t('common:appName')}</b>
          <h1>${t(`analyses:${type}.title`)}</h1>
        </header>
        ${renderPatient(localizer, patient, analysisDate)}
        <main>
          ${mainSections.map((section) => renderSection(localizer, section))}
          ${renderToothChart(localizer, analysis)} ${renderSpaces(localizer, analysis)}
          ${detailSections.map((section) => renderSection(localizer, section))}
        </main>
        <footer>
          <p class="muted"><b>${t('methods:headings.norm')}:</b> ${t(`methods:${type}.norm`)}</p>
          <p class="muted">
            <b>${t('methods:headings.source')}:</b> ${t(`methods:${type}.source`)}
          </p>
          <p class="row">${footnote}</p>
        </footer>
      </body>
    </html>`;

  const fileName = createFileName([t(`analyses:${type}.name`), analysisDate, patient.name], 'pdf');
  return { html: page.source, fileName };
}
