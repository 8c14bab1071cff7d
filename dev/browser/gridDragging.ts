/** On a phone, dragging an event cancels the grid's scrolling. A browser would cancel the drag. */
export function preventScrollingDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      const isDragging = document.querySelector('[data-testid="drag-time"]') !== null;
      if (isDragging && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
