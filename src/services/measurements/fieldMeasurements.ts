import { type AnalysisField, getFieldRange } from '@/domain/analysis/analysisField';
import { isInRange } from '@/domain/analysis/lengthRange';
import { getDistance } from '@/domain/math/vector3';
import type { Measurement } from '@/domain/measurement/measurement';
import { type FieldPoints, getFieldArch, type MeasuredFields } from '@/domain/scan/fieldGeometry';
import type { Scan } from '@/domain/scan/scan';

import { saveMeasurement } from './saveMeasurement';
import type { ServiceContext } from '../ServiceContext';

interface FieldRecord {
  field: AnalysisField;
  fileId: string;
  saved?: Measurement;
}

/** Pairs each field with the scan of its arch, and with its saved measurement on that scan. */
async function listFieldRecords(
  { repository }: ServiceContext,
  scans: Scan[],
  fields: AnalysisField[],
): Promise<FieldRecord[]> {
  const recordsByScan = scans.map(async ({ id: fileId, details }) => {
    const measurements = await repository.listMeasurements(fileId);
    return fields
      .filter((field) => getFieldArch(field) === details.arch)
      .map((field) => ({
        field,
        fileId,
        saved: measurements.find(({ fieldId }) => fieldId === field.id),
      }));
  });
  return (await Promise.all(recordsByScan)).flat();
}

/** Leaves out a measurement that was edited in the model viewer to a length outside its range. */
export async function loadFieldPoints(
  context: ServiceContext,
  scans: Scan[],
  fields: AnalysisField[],
): Promise<FieldPoints> {
  const fieldPoints: FieldPoints = {};
  for (const { field, saved } of await listFieldRecords(context, scans, fields)) {
    if (saved && isInRange(saved.distanceMm, getFieldRange(field))) {
      fieldPoints[field.id] = [saved.pointA, saved.pointB];
    }
  }
  return fieldPoints;
}

/** Writes each field that differs from its saved measurement, so it also repairs a failed save. */
export async function saveFieldPoints(
  context: ServiceContext,
  scans: Scan[],
  { fields, fieldPoints }: MeasuredFields,
): Promise<void> {
  for (const { field, fileId, saved } of await listFieldRecords(context, scans, fields)) {
    const points = fieldPoints[field.id];
    if (points === null && saved) await context.repository.deleteMeasurement(saved.id);
    if (!points) continue;
    const [pointA, pointB] = points;
    if (saved && getDistance(saved.pointA, pointA) + getDistance(saved.pointB, pointB) === 0)
      continue;
    await saveMeasurement(context, {
      fileId,
      fieldId: field.id,
      label: field.id,
      plane: 'model',
      ...saved,
      pointA,
      pointB,
    });
  }
}
