import { expect, type Page } from '@playwright/test';

import { createToothField } from '@/domain/analysis/analysisField';
import type { Arch } from '@/domain/dentition/arch';
import { ARCH_TEETH } from '@/domain/dentition/tooth';
import type { Vector3 } from '@/domain/math/vector3';
import { createArchGuide } from '@/domain/scan/archGuide';
import { estimateFieldPosition, type FieldPoints } from '@/domain/scan/fieldGeometry';
import { type Camera, projectPoint } from '@/rendering/camera/camera';
import { getCloseUpCamera } from '@/rendering/model/getCloseUpCamera';
import { getModelCamera } from '@/rendering/model/modelViews';

import { startAnalysis } from './analyses';
import { getButton } from './app';
import { importFiles } from './files';
import { getModelPane, waitForModel } from './models';
import { encodeArchStl } from '../../dev/samples/arch/encodeArchStl';
import { generateArch, type RigidPose } from '../../dev/samples/arch/generateArch';
import { buildStoredScan } from '../../test/builders/scans';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';

/** Returns a generated arch's file and known teeth, and the mesh and details that the app stores. */
export async function createArchFixture(arch: Arch, pose?: RigidPose) {
  const generatedArch = generateArch({ arch, pose, resolutionMm: 0.4 });
  const file = { name: `${arch}.stl`, bytes: encodeArchStl(generatedArch) };
  const { scan, mesh } = await buildStoredScan(new FakeFileStore(), 'patient', file);
  const teeth = generatedArch.teeth.filter(({ fdi }) => ARCH_TEETH[arch].includes(fdi));
  return { file, teeth, mesh, details: scan.details };
}

type ArchFixture = Awaited<ReturnType<typeof createArchFixture>>;

/** From Patient detail, starts to measure a generated upper arch for a Bolton analysis. */
export async function startUpperArchRun(page: Page, pose?: RigidPose) {
  const fixture = await createArchFixture('upper', pose);
  await startAnalysis(page, 'Bolton');
  await getButton(page, 'Measure on scan').tap();
  await importFiles(page, [fixture.file]);
  await getButton(page, 'Start measuring').tap();
  await waitForModel(page);
  return fixture;
}

export async function tapInWholeArchView(
  page: Page,
  { mesh, details }: ArchFixture,
  positions: Vector3[],
) {
  await page.getByRole('switch', { name: 'Whole arch' }).check();
  await tapPositions(page, getModelCamera([mesh], details, 'occlusal'), positions);
}

async function tapPositions(page: Page, camera: Camera, positions: Vector3[]) {
  const pane = await getModelPane(page).boundingBox();
  for (const position of positions) {
    const { x, y } = projectPoint({ camera, size: pane }, position);
    await page.touchscreen.tap(pane.x + x, pane.y + y);
  }
}

/** Taps the known contact points of `teeth`, in order. The camera math says where they are shown. */
export async function measureTeeth(page: Page, { mesh, details, teeth }: ArchFixture) {
  const waitForTooth = (fdi: number) =>
    expect(page.getByRole('heading', { name: `Tooth ${fdi}` })).toBeVisible();
  await waitForTooth(teeth[0].fdi);
  await waitForModel(page);
  const pane = await getModelPane(page).boundingBox();
  const guide = createArchGuide(mesh, details.orientation, details.arch);
  const fields = teeth.map(({ fdi }) => createToothField(fdi));
  const fieldPoints: FieldPoints = {};
  let camera = getModelCamera([mesh], details, 'occlusal');

  for (const [index, field] of fields.entries()) {
    await waitForTooth(field.fdi);
    const target = estimateFieldPosition(guide, field, { fields, fieldPoints });
    camera = getCloseUpCamera({ camera, size: pane }, target);
    // On the right side, each first tap lands on the previous tooth's last point.
    fieldPoints[field.id] = [teeth[index].distalContact, teeth[index].mesialContact];
    await tapPositions(page, camera, fieldPoints[field.id]);
  }
}

/** Returns a function that gives the number of touches since this call. */
export async function startCountingTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('touchstart', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
