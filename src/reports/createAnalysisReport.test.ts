import { readAnalysis } from '@/helpers/analyses/analysis';
import { LOCALIZERS } from '@/i18n/localizer';

import { createAnalysisReport } from './createAnalysisReport';
import { addScanSources, buildAnalysis } from '../../test/builders/analyses';
import { buildPatient } from '../../test/builders/records';

const PATIENT = buildPatient({
  name: '<b>Ana & "Zé"</b>',
  chartNumber: '<i>7',
  birthDate: '2012-10-01',
});

function createReport(type, { language = 'en', ...options } = {}) {
  const analysis = readAnalysis(buildAnalysis(PATIENT.id, type, options));
  return createAnalysisReport(LOCALIZERS[language], analysis, PATIENT);
}

function getText({ html }) {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('createAnalysisReport', () => {
  it('escapes the name and the chart number', () => {
    expect(getText(createReport('bolton'))).toContain(
      '&lt;b&gt;Ana &amp; &quot;Zé&quot;&lt;/b&gt; Chart &lt;i&gt;7',
    );
  });

  it('gives the age on the analysis date', () => {
    expect(getText(createReport('bolton'))).toContain(
      'Mar 2, 2026 Age on that date 13 years 5 months',
    );
  });

  it('identifies the patient by birth date', () => {
    expect(getText(createReport('bolton'))).toContain('Born Oct 1, 2012');
  });

  it('gives the time of the last edit', () => {
    const updatedAt = new Date(2026, 3, 5, 14, 30).toISOString();
    expect(getText(createReport('bolton', { updatedAt }))).toContain(
      'Edited Apr 5, 2026, 2:30 PM.',
    );
  });

  it('gives the unit of the deviation from the norm', () => {
    expect(getText(createReport('bolton'))).toContain('+0.72 pp from the norm');
  });

  it('gives the probability beside a Moyers prediction', () => {
    expect(getText(createReport('moyers', { probability: 95 }))).toContain(
      '23.2 mm at 95 % probability',
    );
  });

  it('names the file after the method, the date and the patient', () => {
    expect(createReport('bolton').fileName).toBe('Bolton-2026-03-02-b-Ana-Zé-b.pdf');
  });

  it('pairs each width with its tooth, from the patient’s right', () => {
    expect(getText(createReport('bolton'))).toMatch(
      /16 12\.1 15 7\.3 .* 26 12\.0 46 12\.4 45 7\.8 /,
    );
  });

  it('uses the wording and the decimal separator of the language', () => {
    expect(getText(createReport('bolton', { language: 'es' }))).toContain(
      'Relación anterior Dentro de la norma 77,92 %',
    );
  });

  it.each([
    [75, 'Upper prediction 22.3 mm'],
    [80, 'Upper prediction Interpolated 22.4 mm'],
  ])('labels the origin of the Moyers cell at probability %d', (probability, expected) => {
    expect(getText(createReport('moyers', { probability }))).toContain(expected);
  });

  it('names the scans that the widths came from', () => {
    const record = addScanSources(buildAnalysis(PATIENT.id, 'bolton'), ['a.stl', 'b.stl']);
    const report = createAnalysisReport(LOCALIZERS.en, readAnalysis(record), PATIENT);
    expect(getText(report)).toMatch(/a\.stl .* b\.stl/);
  });

  it('ends with the stored method version and the disclaimer', () => {
    expect(getText(createReport('wolford', { methodVersion: '0' }))).toMatch(
      /Method version 0\. Results support .* diagnosis\. $/,
    );
  });

  it('refers to no other resource', () => {
    expect(createReport('wolford').html).not.toMatch(/src=|href=|url\(|@import/);
  });
});
