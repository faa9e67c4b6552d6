import assert from 'node:assert/strict';

import { z } from 'zod';

import { getVoxelPositionMm } from '@/domain/dicom/seriesGeometry';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { ServiceContext } from '@/services/ServiceContext';
import { openSeries } from '@/services/studies/openSeries';

import { assertClose } from './assertClose';

const SPACING_TOLERANCE_MM = 0.001;
const POSITION_TOLERANCE_MM = 0.01;
const DEFAULT_VALUE_TOLERANCE = 1e-6;

const probeSchema = z.object({
  row: z.int(),
  column: z.int(),
  sliceIndex: z.int().optional(),
  frameIndex: z.int().default(0),
  value: z.union([z.number(), z.array(z.number())]).optional(),
  patientMm: z.array(z.number()).optional(),
});

const studyCaseSchema = z
  .object({
    dimensions: z.array(z.int()),
    columnSpacingMm: z.number(),
    rowSpacingMm: z.number(),
    sliceSpacingMm: z.number(),
    calibration: z.string(),
    patientName: z.string(),
    valueTolerance: z.number(),
    probes: z.array(probeSchema),
  })
  .partial();

/** Opens `mediaFile` as the study viewer does, and throws at the first mismatch with `testCase`. */
export async function checkStudyCase(
  { fileStore }: ServiceContext,
  mediaFile: MediaFile,
  testCase: unknown,
): Promise<void> {
  const {
    probes = [],
    valueTolerance = DEFAULT_VALUE_TOLERANCE,
    ...expected
  } = studyCaseSchema.parse(testCase);
  const series = await openSeries(fileStore, mediaFile);

  const dimensions = [series.columnCount, series.rowCount, series.slices.length];
  assertClose('dimensions', dimensions, expected.dimensions, 0);
  for (const name of ['columnSpacingMm', 'rowSpacingMm', 'sliceSpacingMm'] as const) {
    assertClose(name, series[name], expected[name], SPACING_TOLERANCE_MM);
  }
  const texts = { calibration: series.calibration, patientName: series.details.patientName };
  for (const name of ['calibration', 'patientName'] as const) {
    if (expected[name] === undefined) continue;
    assert.ok(
      texts[name] === expected[name],
      `${name} is ${texts[name]}, expected ${expected[name]}`,
    );
  }

  for (const [index, probe] of probes.entries()) {
    const sliceIndex =
      probe.sliceIndex ??
      series.slices.findIndex(({ frameIndex }) => frameIndex === probe.frameIndex);
    assert.ok(sliceIndex in series.slices, `probes[${index}] has no slice`);
    const voxel = { ...probe, sliceIndex };
    assertClose(
      `probes[${index}].value`,
      await series.readVoxel(voxel),
      probe.value,
      valueTolerance,
    );
    assertClose(
      `probes[${index}].patientMm`,
      getVoxelPositionMm(series, voxel),
      probe.patientMm,
      POSITION_TOLERANCE_MM,
    );
  }
}
