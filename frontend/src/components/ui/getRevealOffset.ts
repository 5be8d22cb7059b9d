/**
 * Returns the scroll offset nearest to `offset` at which the content from `start` to `end` is in
 * view. Content longer than `visibleLength` shows its start.
 */
export function getRevealOffset(
  offset: number,
  { start, end }: { start: number; end: number },
  visibleLength: number,
): number {
  return Math.max(0, Math.min(Math.max(offset, end - visibleLength), start));
}
