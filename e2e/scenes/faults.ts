import type { Page } from '@playwright/test';

/** "stall" leaves each request pending, and "fail" rejects it. A fault lasts until a reload. */
type Fault = 'stall' | 'fail';

/** Runs in the page, and intercepts the requests to the worker in which expo-sqlite runs. */
export function injectDatabaseFault(fault: Fault) {
  Worker.prototype.postMessage = function ({ id }) {
    if (fault === 'stall') return;
    this.dispatchEvent(new MessageEvent('message', { data: { id, error: 'disk I/O error' } }));
  };
}

/** Intercepts reads and writes of the preview's FileStore. */
export function injectFileFault(page: Page, fault: Fault) {
  return page.evaluate((isStalled) => {
    for (const methodName of ['getFile', 'createWritable']) {
      FileSystemFileHandle.prototype[methodName] = () =>
        isStalled ? new Promise(() => {}) : Promise.reject(new Error(`${methodName} failed`));
    }
  }, fault === 'stall');
}

/** Intercepts the insertion of the frame from which the preview prints a report. */
export function injectPrintFault(page: Page, fault: Fault) {
  return page.evaluate((isStalled) => {
    document.body.append = () => {
      if (!isStalled) throw new Error('append failed');
    };
  }, fault === 'stall');
}

/** Runs in the page. The next component that formats a number throws while it renders. */
export function injectRenderFault() {
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
}
