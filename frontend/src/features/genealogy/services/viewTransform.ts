const MAX_SCALE = 2;

interface Point {
  x: number;
  y: number;
}

/** Shows the content point `p` at `p * scale + (x, y)` in the viewport. */
export interface ViewTransform extends Point {
  scale: number;
}

export interface ViewBounds {
  viewportWidth: number;
  viewportHeight: number;
  contentWidth: number;
  contentHeight: number;
}

/** Returns the scale, at most 1, at which all of the content is in view. */
export function getFitScale(bounds: ViewBounds): number {
  'worklet';
  return Math.min(
    1,
    bounds.viewportWidth / bounds.contentWidth,
    bounds.viewportHeight / bounds.contentHeight,
  );
}

function clampOffset(offset: number, viewportLength: number, contentLength: number): number {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : Math.min(0, Math.max(freeLength, offset));
}

/** Centres content that fits, and keeps larger content covering the viewport. */
export function clampTransform({ x, y, scale }: ViewTransform, bounds: ViewBounds): ViewTransform {
  'worklet';
  return {
    x: clampOffset(x, bounds.viewportWidth, bounds.contentWidth * scale),
    y: clampOffset(y, bounds.viewportHeight, bounds.contentHeight * scale),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the content under the viewport point `focus` still. */
export function zoomTransform(
  transform: ViewTransform,
  factor: number,
  focus: Point,
  bounds: ViewBounds,
): ViewTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(getFitScale(bounds), transform.scale * factor));
  const ratio = scale / transform.scale;
  const x = focus.x - (focus.x - transform.x) * ratio;
  const y = focus.y - (focus.y - transform.y) * ratio;
  return clampTransform({ x, y, scale }, bounds);
}

/** Brings the content point `center` as near to the middle of the viewport as the bounds allow. */
export function centerTransform(center: Point, bounds: ViewBounds): ViewTransform {
  const x = bounds.viewportWidth / 2 - center.x;
  const y = bounds.viewportHeight / 2 - center.y;
  return clampTransform({ x, y, scale: 1 }, bounds);
}
