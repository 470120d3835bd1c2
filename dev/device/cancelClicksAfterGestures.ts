const MIN_SWIPE_DISTANCE = 20;
const CONTENT_BEHIND_MODAL = '[aria-hidden="true"]:has(+ [aria-modal])';

/**
 * On a phone, a gesture that activates cancels the press below it. A browser still sends a click,
 * so a long press or a swipe on a photo would also open the viewer.
 */
export function cancelClicksAfterGestures(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const { target, detail: clickCount, clientX } = event;
      const isSwipe = clickCount > 0 && Math.abs(clientX - startX) > MIN_SWIPE_DISTANCE;
      const hasOpenedModal = target instanceof Element && target.closest(CONTENT_BEHIND_MODAL);
      if (isSwipe || hasOpenedModal) event.stopPropagation();
    },
    { capture: true },
  );
}
