/** Marks the line of standard output that holds the JSON result. */
export const RESULT_PREFIX = 'HERMES_RESULT ';

/** The VM has no file API, so bytes are embedded in the program, one character each. */
export type EncodedArgument = { latin1: string } | { value: unknown };

export function decodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
