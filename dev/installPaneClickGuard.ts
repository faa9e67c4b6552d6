/**
 * Unlike a phone, a browser follows a tap with a click at the same position. After a tap on a
 * viewer's pane, that click would press a dialog's button or Cancel that the tap has just shown.
 */
export function installPaneClickGuard(): void {
  document.addEventListener('touchstart', ({ target }) => {
    if (target instanceof Element && target.closest('[role="img"][style*="touch-action: none"]')) {
      // The tap can unmount the pane, and its touchend then does not reach the document.
      target.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
        once: true,
      });
    }
  });
}
