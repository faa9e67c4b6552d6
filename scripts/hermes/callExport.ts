import { decodeLatin1, type EncodedArgument, RESULT_PREFIX } from './hermesProtocol';

declare function print(line: unknown): void;

/** Runs on Hermes: calls the function that executeOnHermes names and prints its result or error. */
export async function callExport(
  moduleExports: Record<string, (...args: unknown[]) => unknown>,
  exportName: string,
  encodedArguments: EncodedArgument[],
): Promise<void> {
  try {
    const args = encodedArguments.map((argument) =>
      'latin1' in argument ? decodeLatin1(argument.latin1) : argument.value,
    );
    const result = await moduleExports[exportName](...args);
    print(RESULT_PREFIX + JSON.stringify({ result }));
  } catch (error) {
    print(error instanceof Error ? error.stack : error);
  }
}
