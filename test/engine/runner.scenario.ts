export function captureLoopVariables() {
  const getters = [];
  for (let index = 0; index < 3; index++) getters.push(() => index);
  return getters.map((getIndex) => getIndex());
}

export function isHermes() {
  return 'HermesInternal' in globalThis;
}

export function decodeText(bytes: Uint8Array, encoding: string) {
  return new TextDecoder(encoding).decode(bytes);
}
