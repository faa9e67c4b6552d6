import { expect, type Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its body. Covers the top layer only. */
function listTextFaults(userTexts: string[]) {
  const TOLERANCE = 1;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];
  const layer = document.querySelector('[aria-modal=true]') ?? document.getElementById('root');
  const faults = new Set<string>();

  const isVisible = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('#sample-loader, [aria-hidden=true]:has([role=heading])');
  const endsWithUserText = (text: string) => userTexts.some((userText) => text.endsWith(userText));
  const isFilled = (element: Element) =>
    getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  const listAncestors = (element: Element | null): Element[] =>
    element ? [element, ...listAncestors(element.parentElement)] : [];

  /** Returns one box for each line, without the leading above and below the glyphs. */
  function listLineBoxes(node: Node, startOffset: number, endOffset: number) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => {
      return { left, right, top: top + height / 6, bottom: bottom - height / 6 };
    });
  }

  /** Whether `box` leaves an ancestor on an axis along which the user cannot scroll to it. */
  function isOverflowing(box: object, ancestors: Element[]) {
    return AXES.some(({ overflow, start, end }) => {
      let isInFlow = true;
      for (const ancestor of ancestors) {
        const style = getComputedStyle(ancestor);
        if (/auto|scroll/.test(style[overflow])) return false;
        if (/^(contents|inline)$/.test(style.display)) continue;
        const bounds = ancestor.getBoundingClientRect();
        const excess = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
        if (excess > TOLERANCE && (isInFlow || style[overflow] !== 'visible')) return true;
        isInFlow &&= style.position !== 'absolute' && style.transform === 'none';
      }
      return false;
    });
  }

  function isTruncated(element: Element) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    return (
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      (scrollWidth > clientWidth || scrollHeight > clientHeight + TOLERANCE)
    );
  }

  const words = [];
  const textNodes = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
    if (!isVisible(node.parentElement)) continue;
    const element = node.parentElement.closest(':not(span)');
    const text = element.textContent;
    if (isTruncated(element)) {
      if (!endsWithUserText(text)) faults.add(`truncated: "${text}"`);
      continue;
    }
    const ancestors = listAncestors(element);
    for (const { 0: word, index } of node.textContent.matchAll(/[^ \n/–-]+/g)) {
      const [box, nextLineBox] = listLineBoxes(node, index, index + word.length);
      if (!box) continue;
      if (nextLineBox?.top > box.bottom) faults.add(`broken word: "${word}" in "${text}"`);
      if (isOverflowing(box, ancestors)) faults.add(`overflow: "${text}"`);
      // Text on another surface, such as a toast, covers this text and does not collide with it.
      const surface = ancestors.find(
        (ancestor) => isFilled(ancestor) || getComputedStyle(ancestor).overflow !== 'visible',
      );
      words.push({ element, box, surface });
    }
  }

  for (const [index, first] of words.entries()) {
    for (const second of words.slice(index + 1)) {
      if (first.element === second.element || first.surface !== second.surface) continue;
      const isOverlapping = AXES.every(
        ({ start, end }) =>
          first.box[start] < second.box[end] && second.box[start] < first.box[end],
      );
      if (isOverlapping) {
        faults.add(`overlap: "${first.element.textContent}" and "${second.element.textContent}"`);
      }
    }
  }

  const canvasContext = new OffscreenCanvas(1, 1).getContext('2d');
  for (const input of [...layer.querySelectorAll('input')].filter(isVisible)) {
    const text = input.value || input.placeholder;
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    canvasContext.font = `${fontSize} ${fontFamily}`;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const isClipped =
      input.scrollWidth > input.clientWidth + TOLERANCE ||
      canvasContext.measureText(text).width > contentWidth + TOLERANCE;
    if (isClipped && !endsWithUserText(text)) faults.add(`truncated input: "${text}"`);
  }
  return [...faults];
}

/**
 * Fails the test, without stopping it, on text that is truncated, breaks inside a word, leaves its
 * container or overlaps other text. Only the end of one of `userTexts` may be truncated.
 */
export async function checkTextLayout(page: Page, stateName: string, userTexts: string[]) {
  const faults = await page.evaluate(listTextFaults, userTexts);
  expect.soft(faults, `Text layout of state "${stateName}"`).toEqual([]);
}
