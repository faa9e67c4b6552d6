import { runOnHermes } from '../../scripts/hermes/runOnHermes';

/** Calls an export of a scenario module on Node and on Hermes. Both results pass through JSON. */
export async function runOnBothEngines(modulePath: string, exportName: string, ...args: unknown[]) {
  const hermesResult = await runOnHermes(modulePath, exportName, ...args);
  const nodeResult = await jest.requireActual(modulePath)[exportName](...args);
  return { hermesResult, nodeResult: JSON.parse(JSON.stringify(nodeResult)) };
}
