import './SampleLoader.css';

import { type ReactNode, useState, useSyncExternalStore } from 'react';

import { LOCALIZERS } from '@/i18n/localizer';
import type { AppDependencies } from '@/interfaces/AppDependencies';
import { createProgressReporter } from '@/services/task/createProgressReporter';

import { loadSamples } from './loadSamples';

const EMPTY_LIST_TITLES: (string | null)[] = Object.values(LOCALIZERS).map(({ t }) =>
  t('patients:list.emptyTitle'),
);

function subscribeToDocument(onChange: () => void): () => void {
  const observer = new MutationObserver(onChange);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  return () => observer.disconnect();
}

/** Whether the app shows its empty patient list, with no sheet or other screen above it. */
function isEmptyListVisible(): boolean {
  return [...document.querySelectorAll('[role=heading]')]
    .filter((heading) => EMPTY_LIST_TITLES.includes(heading.textContent))
    .some((heading) => {
      const { x, y, width, height } = heading.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === heading;
    });
}

/** The preview's own control. It reads the page, so that the app needs no slot for it. */
export function SampleLoader({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const isVisible = useSyncExternalStore(subscribeToDocument, isEmptyListVisible);
  const [fraction, setFraction] = useState<number | null>(null);

  async function handleClick(): Promise<void> {
    setFraction(0);
    const context = { ...dependencies, repository: await dependencies.openRepository() };
    await loadSamples(context, createProgressReporter({ aborted: false }, setFraction));
    location.reload();
  }

  if (!isVisible) return null;
  return (
    <button id="sample-loader" disabled={fraction !== null} onClick={handleClick}>
      {fraction === null ? 'Load sample patients' : `Generating… ${fraction * 100} %`}
    </button>
  );
}
