import type { SceneContext } from './scene';
import { createPatient, pickFile } from './steps';
import { openFile } from '../support/files';

/** Imports `file` for a new patient, and opens its viewer. */
export async function importAndOpenFile(
  context: SceneContext,
  file: { name: string; bytes: Uint8Array },
) {
  await createPatient(context, 'Ana Souza');
  await context.tapButton('files:import.action');
  await pickFile(context, 'files:import.files', file);
  await openFile(context.page, file.name);
  await context.page.locator('canvas').waitFor();
}
