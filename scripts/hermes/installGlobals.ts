/*
 * Runs on the Hermes command-line VM before the module under test. It adds the globals that React
 * Native and Expo install, and the built-ins that the app's newer Hermes has.
 */
import 'abort-controller/polyfill';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

import { decodeLatin1 } from './hermesProtocol';

declare function print(...values: unknown[]): void;

class TextEncoder {
  encode(text = ''): Uint8Array {
    return decodeLatin1(unescape(encodeURIComponent(text)));
  }
}

function getElementAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

function settleAll(values: Iterable<unknown>): Promise<object[]> {
  return Promise.all(
    Array.from(values, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason: unknown) => ({ status: 'rejected', reason }),
      ),
    ),
  );
}

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  console: { log: print, info: print, warn: print, error: print },
  navigator: { product: 'ReactNative' },
  performance: { now: Date.now },
  process: { env: { NODE_ENV: 'production' } },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
});
Object.assign(Promise, { allSettled: settleAll });
Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });

const typedArrayPrototype: object = Object.getPrototypeOf(Uint8Array.prototype);
for (const prototype of [Array.prototype, String.prototype, typedArrayPrototype]) {
  Object.defineProperty(prototype, 'at', { value: getElementAt, writable: true });
}
