import { calculateDistanceMm, type Measurement } from '@/domain/measurement/measurement';

import type { ServiceContext } from '../ServiceContext';

/** With `id` and `createdAt`, it replaces a saved measurement. */
export type MeasurementInput = Omit<Measurement, 'id' | 'distanceMm' | 'createdAt' | 'updatedAt'> &
  Partial<Pick<Measurement, 'id' | 'createdAt'>>;

export async function saveMeasurement(
  { repository, createId }: ServiceContext,
  input: MeasurementInput,
): Promise<void> {
  const now = new Date().toISOString();
  const measurement = {
    ...input,
    id: input.id ?? createId(),
    distanceMm: calculateDistanceMm(input.pointA, input.pointB),
    createdAt: input.createdAt ?? now,
    updatedAt: now,
  };
  await repository.saveRecords({ measurements: [measurement] });
}
