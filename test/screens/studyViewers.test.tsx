import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as studyViewModule from '@/hooks/dicomViewer/useStudyView';
import * as reconstructionModule from '@/hooks/reconstruction/useReconstruction';
import { startOrbitDrag } from '@/hooks/viewer/drags';
import { moveCrosshair } from '@/stores/sliceStore';

import { spyOnMeasurementTool } from './support/measurements';
import { enterText, pressButton, pressControl, renderApp } from './support/renderApp';
import { buildMeasurement } from '../builders/records';
import { buildImage, buildMultiFrameImage, buildSlices } from '../builders/studies';
import { attachStudy } from '../builders/studyFiles';
import { createFakeDependencies } from '../fakes/createFakeDependencies';

const DETECTOR_IMAGE = buildImage({ Modality: 'PX', ImagerPixelSpacing: [0.2, 0.2] });
const UNPOSITIONED_FRAMES = buildMultiFrameImage(4, {
  ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
  PixelSpacing: [1, 1],
  SliceThickness: 1,
});
const MR_SLICES = buildSlices(11, () => ({ Modality: 'MR', WindowCenter: 4, WindowWidth: 8 }));

async function renderStudy(
  files,
  { measurement = null, route = '', dependencies = createFakeDependencies() } = {},
) {
  const mediaFile = await attachStudy(dependencies, files);
  const measurements = measurement
    ? [buildMeasurement(mediaFile.id, { plane: 'axial', ...measurement })]
    : [];
  await renderApp({
    dependencies,
    records: { measurements },
    href: `/studies/${mediaFile.id}${route}`,
  });
}

const findPane = (name) => screen.findByRole('img', { name });

async function findMarks(paneName) {
  return within(await findPane(paneName))
    .queryAllByText(/^[RLAPSI]$/)
    .map((mark) => mark.props.children);
}

describe('DICOM viewer', () => {
  it('steps one slice', async () => {
    await renderStudy(buildSlices(12));
    await pressButton('Axial: next slice');
    expect(screen.getByText('8 / 12')).toBeOnTheScreen();
  });

  it('shows the value under the crosshair', async () => {
    await renderStudy(buildSlices(12));
    await pressButton('Axial: next slice');
    expect(await screen.findByText('7 HU')).toBeOnTheScreen();
  });

  it('shows the values of a window preset', async () => {
    await renderStudy(buildSlices(12));
    await pressControl('radio', 'Soft tissue');
    expect(screen.getByText('W 400 / L 40')).toBeOnTheScreen();
  });

  it('marks the left, right, top and bottom edges in radiological convention', async () => {
    await renderStudy(buildSlices(12));
    expect(await findMarks('Axial')).toEqual(['R', 'L', 'A', 'P']);
    expect(await findMarks('Coronal')).toEqual(['R', 'L', 'S', 'I']);
    expect(await findMarks('Sagittal')).toEqual(['A', 'P', 'S', 'I']);
  });

  it('does not mark an unknown slice direction', async () => {
    await renderStudy([UNPOSITIONED_FRAMES]);
    expect(await findMarks('Coronal')).toEqual(['R', 'L']);
  });

  it('reverses the slices of a series whose direction is unknown', async () => {
    await renderStudy([UNPOSITIONED_FRAMES]);
    await screen.findByText('2 HU');
    await pressButton('Flip');
    expect(await screen.findByText('1 HU')).toBeOnTheScreen();
  });

  it.each(['Back', 'Flip', '3D'])(
    'asks before %s can lose an unsaved measurement',
    async (name) => {
      const { placePoints } = spyOnMeasurementTool('axial');
      await renderStudy([buildMultiFrameImage(10)]);
      await findPane('Axial');
      await placePoints([0, 0, 5], [1, 0, 5]);
      await pressButton(name);
      expect(await screen.findByText('Discard this measurement?')).toBeOnTheScreen();
    },
  );

  it('shows the value of an MR without a unit', async () => {
    await renderStudy(MR_SLICES);
    expect(await screen.findByText('Value 5')).toBeOnTheScreen();
  });

  it.each(['', '/reconstruction'])('offers no tissue presets for an MR at %j', async (route) => {
    await renderStudy(MR_SLICES, { route });
    await screen.findAllByRole('img');
    expect(screen.queryByText('Bone')).not.toBeOnTheScreen();
  });

  it('enlarges one pane', async () => {
    await renderStudy(buildSlices(12));
    await pressButton('Sagittal: enlarge');
    expect(screen.getByRole('img')).toHaveAccessibleName('Sagittal');
  });

  it('returns to the slice of a saved measurement', async () => {
    await renderStudy(buildSlices(12), { measurement: { pointA: [0, 0, 4], pointB: [3, 4, 4] } });
    await pressButton('Saved');
    await pressButton(/^Intercanine/);
    expect(await screen.findByText('3 / 12')).toBeOnTheScreen();
  });

  it('marks no direction on a radiograph without an orientation', async () => {
    await renderStudy([DETECTOR_IMAGE]);
    expect(await findMarks('Image')).toEqual([]);
  });

  it('opens a radiograph in one pane', async () => {
    await renderStudy([DETECTOR_IMAGE]);
    expect(await screen.findAllByRole('img')).toHaveLength(1);
  });

  it('labels an uncalibrated distance in the list and once it is selected', async () => {
    await renderStudy([DETECTOR_IMAGE], { measurement: {} });
    await pressButton('Saved');
    await pressButton('Uncalibrated');
    expect(await screen.findByText('Uncalibrated distance')).toBeOnTheScreen();
  });

  it.each([
    [/Measurements are unreliable/, [buildImage()]],
    [/Distances are uncalibrated/, [DETECTOR_IMAGE]],
    [/Right and left cannot be confirmed/, [buildMultiFrameImage(4)]],
    [/Slices are missing in 1 place/, buildSlices(12).filter((_, index) => index !== 5)],
  ])('shows the banner %s', async (message, files) => {
    await renderStudy(files);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('disables 3D with its reason for 9 slices', async () => {
    await renderStudy(buildSlices(9));
    expect(await screen.findByRole('button', { name: '3D' })).toBeDisabled();
    expect(screen.getByText('Needs at least 10 slices')).toBeOnTheScreen();
  });

  it('offers a retry when the files cannot be read', async () => {
    const dependencies = createFakeDependencies();
    const { id, path } = await attachStudy(dependencies, buildSlices(12));
    const manifestPath = `${path}/manifest.json`;
    const manifest = dependencies.fileStore.files.get(manifestPath);
    dependencies.fileStore.files.delete(manifestPath);
    await renderApp({ dependencies, href: `/studies/${id}` });
    await screen.findByText('Could not show this study');

    dependencies.fileStore.files.set(manifestPath, manifest);
    await pressButton('Try again');
    expect(await findPane('Axial')).toBeOnTheScreen();
  });

  it('does not render the screen again when the slider or the crosshair moves', async () => {
    const screenHook = jest.spyOn(studyViewModule, 'useStudyView');
    await renderStudy(buildSlices(12));
    await screen.findByText('6 HU');
    const { sliceStore, panes } = screenHook.mock.results.at(-1).value;
    screenHook.mockClear();

    fireEvent(screen.getByLabelText('Axial: slice'), 'valueChange', 2);
    act(() => moveCrosshair(sliceStore, panes, [0, 0, 18]));
    await screen.findByText('9 HU');
    expect(screenHook).not.toHaveBeenCalled();
  });
});

describe('3D reconstruction', () => {
  const route = '/reconstruction';

  it('starts to build at 300 HU for 10 slices', async () => {
    await renderStudy(buildSlices(10));
    await pressButton('3D');
    expect(
      await screen.findByRole('progressbar', { name: 'Building the 3D view' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('300 HU')).toBeOnTheScreen();
  });

  it("starts an MR at its window's center, without a unit", async () => {
    await renderStudy(MR_SLICES, { route });
    expect(await screen.findByLabelText('Threshold: 4. Enter a value')).toBeOnTheScreen();
  });

  it('returns to the slices when building is cancelled', async () => {
    await renderStudy(buildSlices(10));
    await pressButton('3D');
    await screen.findByText('300 HU');
    await pressButton('Cancel');
    expect(await findPane('Axial')).toBeOnTheScreen();
  });

  it('gives the reason when a link opens it for 9 slices', async () => {
    await renderStudy(buildSlices(9), { route });
    expect(await screen.findByText('Needs at least 10 slices')).toBeOnTheScreen();
  });

  it('shows the downsampling notice above an eighth of the memory', async () => {
    const volumeSizeBytes = 10 * 2 * 2 * 2;
    const dependencies = { ...createFakeDependencies(), totalMemoryBytes: volumeSizeBytes * 8 - 1 };
    await renderStudy(buildSlices(10), { route, dependencies });
    expect(await screen.findByText(/downsampled by 2/)).toBeOnTheScreen();
  });

  it.each([
    ['-237', '\u2212237 HU'],
    ['1.200', /Enter a whole number/],
  ])('answers the typed threshold %s with %s', async (text, expectedText) => {
    await renderStudy(buildSlices(10), { route });
    await pressButton(/^Threshold/);
    await enterText('Threshold (HU)', text);
    await pressButton('Rebuild');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not render the screen again when the threshold or the camera moves', async () => {
    const screenHook = jest.spyOn(reconstructionModule, 'useReconstruction');
    await renderStudy(buildSlices(10), { route });
    const slider = await screen.findByLabelText('Threshold');
    const { viewportStore } = screenHook.mock.results.at(-1).value;
    screenHook.mockClear();

    fireEvent(slider, 'valueChange', 700);
    act(() => startOrbitDrag(viewportStore).onMove({ x: 0, y: 0 }, { x: 20, y: 0 }));
    expect(screen.getByText('700 HU')).toBeOnTheScreen();
    expect(screenHook).not.toHaveBeenCalled();
  });
});
