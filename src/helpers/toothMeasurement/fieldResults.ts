import {
  type AnalysisField,
  CONTRALATERAL_TOLERANCE_MM,
  hasContralateralMismatch,
} from '@/domain/analysis/analysisField';
import type { ScanSource } from '@/domain/analysis/scanSource';
import { calculateDistanceMm } from '@/domain/measurement/measurement';
import { getFieldArch, isSteepLine, type MeasuredFields } from '@/domain/scan/fieldGeometry';
import type { Scan } from '@/domain/scan/scan';
import type { Localizer } from '@/i18n/localizer';

function getMeasuredLengths({ fields, fieldPoints }: MeasuredFields): Record<string, number> {
  return Object.fromEntries(
    fields.flatMap(({ id }) => {
      const points = fieldPoints[id];
      return points ? [[id, calculateDistanceMm(...points)]] : [];
    }),
  );
}

export function createScanSources(scans: Scan[], run: MeasuredFields): ScanSource[] {
  return scans.map(({ displayName, importedAt, details }) => {
    const fields = run.fields.filter((field) => getFieldArch(field) === details.arch);
    return { displayName, importedAt, lengthsMm: getMeasuredLengths({ ...run, fields }) };
  });
}

export interface FieldResult {
  field: AnalysisField;
  lengthMm?: number;
  /** Why the length should be checked. */
  warning?: string;
}

export function listFieldResults(
  { t, formatMm }: Localizer,
  scans: Scan[],
  run: MeasuredFields,
): FieldResult[] {
  const lengthsMm = getMeasuredLengths(run);

  function getWarning(field: AnalysisField): string | undefined {
    const points = run.fieldPoints[field.id];
    const scan = scans.find(({ details }) => details.arch === getFieldArch(field));
    if (points && scan?.details.orientation && isSteepLine(scan.details.orientation, points)) {
      return t('toothMeasurement:warning.steep');
    }
    if (field.kind === 'tooth' && hasContralateralMismatch(lengthsMm, field.fdi)) {
      const tolerance = formatMm(CONTRALATERAL_TOLERANCE_MM);
      return t('toothMeasurement:warning.contralateral', { tolerance });
    }
    return undefined;
  }

  return run.fields.map((field) => ({
    field,
    lengthMm: lengthsMm[field.id],
    warning: getWarning(field),
  }));
}
