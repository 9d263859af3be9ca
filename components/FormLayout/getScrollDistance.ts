/** Has room for one line of an error that side-by-side fields share under their row. */
const FIELD_MARGIN = 40;

type VerticalBounds = { y: number; height: number };

/**
 * Returns the shortest scroll, positive downwards, that shows all of `field` inside `viewport`.
 * If `field` is the taller one, it shows the end of `field`, where the error is.
 */
export function getScrollDistance(field: VerticalBounds, viewport: VerticalBounds): number {
  const spareHeight = Math.max(0, viewport.height - field.height);
  const margin = Math.min(FIELD_MARGIN, spareHeight / 2);
  const distanceToTop = field.y - margin - viewport.y;
  const distanceToBottom = field.y + field.height + margin - (viewport.y + viewport.height);
  return Math.max(distanceToBottom, Math.min(0, distanceToTop));
}
