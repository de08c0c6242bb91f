/**
 * After a touch, a browser emulates a click on whatever is then under the finger. A tap on a plan
 * pin has already opened the next screen by that time, so the click would press one of its controls.
 */
export function suppressEmulatedClicks(): void {
  document.addEventListener(
    "touchend",
    (event) => {
      const isOnZoomSurface =
        event.target instanceof Element &&
        event.target.closest("[data-testid=zoom-viewport]") !== null;
      if (isOnZoomSurface && event.cancelable) event.preventDefault();
    },
    { capture: true },
  );
}
