const MAX_CLICK_DISTANCE = 16;

/** A mouse drag ends with a click, which would open a swiped row. A touch does not. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  addEventListener("pointerdown", (event) => (startX = event.clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      // A click from the keyboard has a `detail` of 0, and no position.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
