import { act, screen, waitFor, within } from '@testing-library/react-native';

import * as modelDisplayModule from '@/hooks/modelViewer/useModelDisplay';
import { startOrbitDrag } from '@/hooks/viewer/drags';
import { i18n } from '@/i18n/i18n';
import * as measuringRunModule from '@/stores/measuringRunStore';

import { PATIENT } from './support/analyses';
import { spyOnMeasurementTool } from './support/measurements';
import { enterText, pressButton, pressControl, renderApp } from './support/renderApp';
import { TRIANGLE_STL } from '../builders/importFiles';
import { buildMeasurement } from '../builders/records';
import { buildScan, buildStoredScan } from '../builders/scans';
import { createFakeDependencies } from '../fakes/createFakeDependencies';

const ORIENTATION = { occlusalDirection: [0, 0, 1], anteriorDirection: [0, 1, 0] };
const MOYERS_FORM = `/analyses/new?type=moyers&patientId=${PATIENT.id}`;
const INCISOR_MEASUREMENTS = [42, 41, 31, 32].map((fdi) => ({ fieldId: `tooth.${fdi}` }));
const FIRST_POINT = { fieldId: 'tooth.42.firstPoint' };

/** Each of `measurements` is 5.0 mm long. Without `href`, it opens the scan. */
async function renderWithScan({ name = 'lower.stl', measurements = [], href = '' }) {
  const dependencies = createFakeDependencies();
  const file = { name, bytes: TRIANGLE_STL };
  const { scan } = await buildStoredScan(dependencies.fileStore, PATIENT.id, file);
  const records = {
    patients: [PATIENT],
    mediaFiles: [{ ...scan, details: { ...scan.details, orientation: ORIENTATION } }],
    measurements: measurements.map((overrides) => buildMeasurement(scan.id, overrides)),
  };
  await renderApp({ dependencies, records, href: href || `/models/${scan.id}` });
  return { repository: dependencies.repository, fileId: scan.id };
}

describe('model viewer', () => {
  it('reports a scan whose files are missing', async () => {
    const scan = buildScan(PATIENT.id, 'upper');
    await renderApp({
      records: { patients: [PATIENT], mediaFiles: [scan] },
      href: `/models/${scan.id}`,
    });
    expect(await screen.findByText('Could not read this model')).toBeOnTheScreen();
  });

  it('marks right and left only once the arch is known', async () => {
    await renderWithScan({ name: 'scan.stl' });
    const pane = within(await screen.findByLabelText('3D model'));
    expect(pane.queryByText('R')).toBeNull();

    await pressButton('Set');
    await pressControl('radio', 'Lower');
    await pressButton('Close');
    expect(await pane.findByText('R')).toBeOnTheScreen();
  });

  it('does not render the screen again when a drag moves the camera', async () => {
    const screenHook = jest.spyOn(modelDisplayModule, 'useModelDisplay');
    await renderWithScan({});
    await screen.findByLabelText('3D model');
    const { store } = screenHook.mock.results.at(-1).value;
    const initialCamera = store.getState().camera;
    screenHook.mockClear();

    act(() => startOrbitDrag(store).onMove({ x: 0, y: 0 }, { x: 20, y: 0 }));
    expect(store.getState().camera).not.toEqual(initialCamera);
    expect(screenHook).not.toHaveBeenCalled();
  });

  it('renames a saved measurement', async () => {
    const { repository, fileId } = await renderWithScan({ measurements: [{ label: 'Width' }] });
    await pressButton('Saved');
    await pressButton('Rename Width');
    await enterText('Label', 'Overjet');
    await pressButton('Save');
    await screen.findByText('Overjet');
    expect(await repository.listMeasurements(fileId)).toMatchObject([{ label: 'Overjet' }]);
  });

  it('labels a tooth measurement in the current language', async () => {
    await renderWithScan({ measurements: INCISOR_MEASUREMENTS });
    await pressButton('Saved');
    await act(() => i18n.changeLanguage('pt'));
    expect(await screen.findByText('Dente 42')).toBeOnTheScreen();
  });

  it('does not list the first point of an unfinished tooth', async () => {
    await renderWithScan({ measurements: [FIRST_POINT] });
    await pressButton('Saved');
    expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
  });

  it('refuses to save a tooth that is dragged past 15.0 mm', async () => {
    const { dragPoints } = spyOnMeasurementTool('model');
    await renderWithScan({ measurements: [INCISOR_MEASUREMENTS[0]] });
    await pressButton('Saved');
    await pressButton('Tooth 42');
    dragPoints([0, 0, 0], [15.1, 0, 0]);
    await pressButton('Save');
    expect(await screen.findByText(/^Tooth 42: 15.1 mm is outside/)).toBeOnTheScreen();
  });

  it('offers no rename for a tooth measurement', async () => {
    await renderWithScan({ measurements: [INCISOR_MEASUREMENTS[0]] });
    await pressButton('Saved');
    await screen.findByLabelText(/^Delete /);
    expect(screen.queryByLabelText(/^Rename /)).not.toBeOnTheScreen();
  });

  it('uses the measurements of the opposing scan while only it is shown', async () => {
    const dependencies = createFakeDependencies();
    const mediaFiles = [];
    for (const name of ['lower.stl', 'upper.stl']) {
      const file = { name, bytes: TRIANGLE_STL };
      mediaFiles.push((await buildStoredScan(dependencies.fileStore, PATIENT.id, file)).scan);
    }
    const measurements = [buildMeasurement(mediaFiles[1].id, { label: 'Upper intermolar' })];
    const records = { patients: [PATIENT], mediaFiles, measurements };
    await renderApp({ dependencies, records, href: `/models/${mediaFiles[0].id}` });
    await pressControl('switch', 'Lower');
    await pressButton('Saved');
    expect(await screen.findByText('Upper intermolar')).toBeOnTheScreen();
  });

  it('deletes a saved measurement after confirmation', async () => {
    await renderWithScan({ measurements: [{ label: 'Width' }] });
    await pressButton('Saved');
    await pressButton('Delete Width');
    await pressButton('Delete');
    expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
  });

  it('stops showing a selected measurement that is deleted', async () => {
    await renderWithScan({ measurements: [{ label: 'Width' }] });
    for (const name of ['Saved', /^Width/, 'Saved', 'Delete Width', 'Delete', 'Close']) {
      await pressButton(name);
    }
    await waitFor(() => expect(screen.queryByText('5.0 mm')).toBeNull());
  });
});

describe('an unsaved measurement', () => {
  const QUESTION = 'The distance of 13.0 mm has not been saved.';

  async function renderWithDraft() {
    const { placePoints } = spyOnMeasurementTool('model');
    await renderWithScan({ measurements: [{ label: 'Width' }] });
    await screen.findByLabelText('3D model');
    await placePoints([0, 0, 0], [5, 12, 0]);
    return placePoints;
  }

  it('stays when leaving is declined', async () => {
    await renderWithDraft();
    await pressButton('Back');
    await pressButton('Keep it');
    expect(screen.getByRole('status')).toHaveTextContent('13.0 mm');
  });

  it('is left after confirmation', async () => {
    await renderWithDraft();
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
  });

  it('asks before a third point replaces it', async () => {
    const placePoints = await renderWithDraft();
    await placePoints([1, 1, 0]);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('asks before a saved measurement replaces it', async () => {
    await renderWithDraft();
    await pressButton('Saved');
    await pressButton(/^Width/);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('measuring teeth', () => {
  it('offers an import when the patient has no scan', async () => {
    await renderApp({ records: { patients: [PATIENT] }, href: MOYERS_FORM });
    await pressButton('Measure on scan');
    expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  });

  it('resumes at the first tooth that is not measured', async () => {
    await renderWithScan({ measurements: INCISOR_MEASUREMENTS.slice(0, 2), href: MOYERS_FORM });
    await pressButton('Measure on scan');
    await pressButton('Start measuring');
    expect(await screen.findByRole('heading', { name: 'Tooth 31' })).toBeOnTheScreen();
  });

  it('resumes between the two points of a tooth', async () => {
    await renderWithScan({ measurements: [FIRST_POINT], href: MOYERS_FORM });
    await pressButton('Measure on scan');
    await pressButton('Start measuring');
    expect(await screen.findByText(/^Now tap the other point/)).toBeOnTheScreen();
  });

  it('takes saved widths from the viewer to an analysis that names the scan', async () => {
    await renderWithScan({ measurements: INCISOR_MEASUREMENTS });
    for (const name of ['Measure teeth', 'Moyers', 'Start measuring', 'Use widths', 'Save']) {
      await pressButton(name);
    }
    expect(await screen.findByLabelText('Measured on scan')).toHaveTextContent(/lower\.stl/);
  });

  it('asks before replacing a typed width', async () => {
    await renderWithScan({ measurements: INCISOR_MEASUREMENTS, href: MOYERS_FORM });
    await enterText('Tooth 42', '6.2');
    for (const name of ['Measure on scan', 'Start measuring', 'Use widths'])
      await pressButton(name);
    expect(await screen.findByText('These values will change: Tooth 42.')).toBeOnTheScreen();

    await pressButton('Replace');
    expect(screen.getByLabelText('Tooth 42')).toHaveDisplayValue('5.0');
  });
});

describe('a tooth that could not be saved', () => {
  async function renderWithFailedSave() {
    const createRunStore = jest.spyOn(measuringRunModule, 'createMeasuringRunStore');
    const { repository } = await renderWithScan({ href: MOYERS_FORM });
    await pressButton('Measure on scan');
    await pressButton('Start measuring');
    await screen.findByRole('heading', { name: 'Tooth 42' });

    jest.spyOn(repository, 'saveRecords').mockRejectedValue(new Error('SQLITE_FULL'));
    const { actions } = createRunStore.mock.results.at(-1).value.getState();
    const { pointA, pointB } = buildMeasurement('');
    act(() => actions.completeField([pointA, pointB]));
    await screen.findByRole('button', { name: 'Try again' });
  }

  it('asks before Back discards it', async () => {
    await renderWithFailedSave();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('still fills the form', async () => {
    await renderWithFailedSave();
    await pressButton('Use widths');
    expect(await screen.findByDisplayValue('5.0')).toBeOnTheScreen();
  });
});
