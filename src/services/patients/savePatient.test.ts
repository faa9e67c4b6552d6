import { DuplicateChartNumberError } from '@/domain/patient/chartNumber';
import { patientFormSchema } from '@/domain/patient/patientForm';

import { savePatient } from './savePatient';
import { buildPatient } from '../../../test/builders/records';
import { createImportFixture } from '../../../test/fakes/createImportFixture';

function parseForm(chartNumber) {
  const values = { name: 'Ana', chartNumber, birthDate: null, sex: 'F', notes: 'Edited' };
  return patientFormSchema.parse(values);
}

async function createContext(patients) {
  const { context } = await createImportFixture();
  await context.repository.saveRecords({ patients });
  return context;
}

describe('savePatient with a stored chartNumber that is not normalized', () => {
  it.each([
    ['#77', '77'],
    ['A  77', 'A 77'],
  ])('keeps %j when another patient has %j', async (chartNumber, otherChartNumber) => {
    const patient = buildPatient({ chartNumber });
    const context = await createContext([patient, buildPatient({ chartNumber: otherChartNumber })]);

    const savedPatient = await savePatient(context, parseForm(chartNumber), patient);

    expect(savedPatient).toMatchObject({ chartNumber, notes: 'Edited' });
  });

  it('keeps "77" when another patient has "#77"', async () => {
    const patient = buildPatient({ chartNumber: '77' });
    const context = await createContext([patient, buildPatient({ chartNumber: '#77' })]);

    expect((await savePatient(context, parseForm('77'), patient)).chartNumber).toBe('77');
  });

  it('normalizes it when no other patient has the result', async () => {
    const patient = buildPatient({ chartNumber: '#77' });
    const context = await createContext([patient]);

    expect((await savePatient(context, parseForm('#77'), patient)).chartNumber).toBe('77');
  });

  it.each(['#77', '# 77'])('rejects a second patient with %j', async (chartNumber) => {
    const context = await createContext([buildPatient({ chartNumber })]);

    await expect(savePatient(context, parseForm(chartNumber))).rejects.toThrow(
      DuplicateChartNumberError,
    );
  });
});
