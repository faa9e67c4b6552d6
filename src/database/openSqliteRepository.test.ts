import { openSqliteRepository } from './openSqliteRepository';
import { buildAnalysisRecord, buildPatient } from '../../test/builders/records';
import { createSqlJsConnection } from '../../test/fakes/createSqlJsConnection';

describe('SQLite Repository', () => {
  const patient = buildPatient({ name: 'Wanderleia' });
  const analysis = buildAnalysisRecord(patient.id);
  let connection;
  let repository;

  beforeEach(async () => {
    connection = await createSqlJsConnection();
    repository = await openSqliteRepository(connection);
    await repository.saveRecords({ patients: [patient], analyses: [analysis] });
  });

  it.each(['deletePatient', 'deleteAllRecords'])(
    'leaves no patient name in the database file after %s',
    async (methodName) => {
      await repository[methodName](patient.id);

      expect(Buffer.from(connection.exportBytes()).toString('latin1')).not.toMatch(/wanderleia/i);
    },
  );

  it('lists an analysis with malformed JSON as null inputs', async () => {
    await connection.execAsync(`UPDATE analyses SET inputs = '{"widths'`);

    expect(await repository.listAnalyses(patient.id)).toEqual([{ ...analysis, inputs: null }]);
  });
});
