import { type AnalysisField, getFieldRange } from '@/domain/analysis/analysisField';
import { isInRange } from '@/domain/analysis/lengthRange';
import { getDistance } from '@/domain/math/vector3';
import { getFirstPointFieldId } from '@/domain/measurement/firstPoint';
import type { Measurement } from '@/domain/measurement/measurement';
import {
  type FieldInProgress,
  type FieldPoints,
  getFieldArch,
  type MeasuredFields,
  type PointPair,
} from '@/domain/scan/fieldGeometry';
import type { Scan } from '@/domain/scan/scan';

import { saveMeasurement } from './saveMeasurement';
import type { ServiceContext } from '../ServiceContext';

interface PointsRecord {
  fileId: string;
  fieldId: string;
  saved?: Measurement;
}

interface FieldRecord {
  field: AnalysisField;
  line: PointsRecord;
  firstPoint: PointsRecord;
}

/** Pairs each field with the scan of its arch, and with its saved measurements on that scan. */
async function listFieldRecords(
  { repository }: ServiceContext,
  scans: Scan[],
  fields: AnalysisField[],
): Promise<FieldRecord[]> {
  const recordsByScan = scans.map(async ({ id: fileId, details }) => {
    const measurements = await repository.listMeasurements(fileId);
    const findRecord = (fieldId: string): PointsRecord => ({
      fileId,
      fieldId,
      saved: measurements.find((measurement) => measurement.fieldId === fieldId),
    });
    return fields
      .filter((field) => getFieldArch(field) === details.arch)
      .map((field) => ({
        field,
        line: findRecord(field.id),
        firstPoint: findRecord(getFirstPointFieldId(field.id)),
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
  for (const { field, line } of await listFieldRecords(context, scans, fields)) {
    const { saved } = line;
    if (saved && isInRange(saved.distanceMm, getFieldRange(field))) {
      fieldPoints[field.id] = [saved.pointA, saved.pointB];
    }
  }
  return fieldPoints;
}

/** Returns the unmeasured field at which a run was interrupted between its two points, if any. */
export async function loadFieldInProgress(
  context: ServiceContext,
  scans: Scan[],
  fields: AnalysisField[],
): Promise<FieldInProgress | null> {
  for (const { field, line, firstPoint } of await listFieldRecords(context, scans, fields)) {
    if (firstPoint.saved && !line.saved) {
      return { activeField: field, firstPoint: firstPoint.saved.pointA };
    }
  }
  return null;
}

/** Null deletes the saved measurement, and undefined keeps it. */
async function writePoints(
  context: ServiceContext,
  { fileId, fieldId, saved }: PointsRecord,
  points: PointPair | null | undefined,
): Promise<void> {
  if (points === null && saved) await context.repository.deleteMeasurement(saved.id);
  if (!points) return;
  const [pointA, pointB] = points;
  if (saved && getDistance(saved.pointA, pointA) + getDistance(saved.pointB, pointB) === 0) return;
  const defaults = { fileId, fieldId, label: fieldId, plane: 'model' } as const;
  await saveMeasurement(context, { ...defaults, ...saved, pointA, pointB });
}

/** Writes each field that differs from its saved measurement, so it also repairs a failed save. */
export async function saveFieldPoints(
  context: ServiceContext,
  scans: Scan[],
  run: MeasuredFields & FieldInProgress,
): Promise<void> {
  for (const { field, line, firstPoint } of await listFieldRecords(context, scans, run.fields)) {
    const position = field === run.activeField ? run.firstPoint : null;
    await writePoints(context, line, run.fieldPoints[field.id]);
    await writePoints(context, firstPoint, position && [position, position]);
  }
}
