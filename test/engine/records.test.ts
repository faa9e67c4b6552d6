import fc from 'fast-check';

import { MOYERS_PROBABILITIES } from '@/domain/analysis/moyersTable';
import { ALL_TEETH } from '@/domain/dentition/tooth';

import { runOnBothEngines } from './runOnBothEngines';

const SAMPLE_COUNT = 300;

const createLength = (minMm, maxMm) =>
  fc.integer({ min: minMm * 10, max: maxMm * 10 }).map((tenths) => tenths / 10);
const createWidths = (teeth, widthMm) =>
  fc.tuple(...teeth.map((fdi) => fc.record({ fdi: fc.constant(fdi), widthMm })));
const createText = (characters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength });

const widths = createWidths(ALL_TEETH, createLength(2, 15));
const moyersInputs = fc.record({
  incisors: createWidths([42, 41, 31, 32], createLength(4, 8)),
  availableSpace: fc.record({ ur: createLength(18, 26), ll: createLength(18, 26) }),
  probability: fc.constantFrom(...MOYERS_PROBABILITIES),
});
const name = createText('aAãÇéÑßİøŒ\u0301\u00A0 -’1李😀', 10);
const calendarDate = fc
  .date({ min: new Date('1895-01-01'), max: new Date('2025-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const patientForm = fc.record({
  name,
  chartNumber: name,
  birthDate: fc.oneof(calendarDate, fc.constantFrom(null, '2023-02-29', '2999-01-01')),
  sex: fc.constant('F'),
  notes: name,
});

it.each([
  ['calculateBolton', [widths]],
  ['calculateWolford', [widths]],
  ['calculateMoyers', [moyersInputs]],
  ['parseLength', [createText('0159.,- ', 5)]],
  ['calculateAge', [calendarDate, calendarDate]],
  ['getChartNumberKey', [name]],
  ['foldText', [name]],
  ['splitByMatches', [name, createText('acensi ', 2)]],
  ['validatePatientForm', [patientForm]],
])('%s gives on Hermes what it gives on Node', async (functionName, parameters) => {
  const argumentLists = fc.sample(fc.tuple(...parameters), { seed: 1, numRuns: SAMPLE_COUNT });
  const { hermesResult, nodeResult } = await runOnBothEngines(
    require.resolve('./records.scenario'),
    'callWithEach',
    functionName,
    argumentLists,
  );
  expect(hermesResult).toHaveLength(SAMPLE_COUNT);
  expect(hermesResult).toEqual(nodeResult);
});
