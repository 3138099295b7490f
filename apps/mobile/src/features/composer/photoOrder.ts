import { COLUMN_COUNT } from './tiles';

export interface Offset {
  x: number;
  y: number;
}

export interface Drag {
  fromIndex: number;
  toIndex: number;
}

function getCell(index: number): Offset {
  return { x: index % COLUMN_COUNT, y: Math.floor(index / COLUMN_COUNT) };
}

function clamp(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

/** Returns the index under the tile at `fromIndex` after it has moved by `translation` points. */
export function getDropIndex(
  fromIndex: number,
  translation: Offset,
  { cellSize, photoCount }: { cellSize: number; photoCount: number },
): number {
  const origin = getCell(fromIndex);
  const lastIndex = photoCount - 1;
  const column = clamp(origin.x + Math.round(translation.x / cellSize), COLUMN_COUNT - 1);
  const row = clamp(origin.y + Math.round(translation.y / cellSize), getCell(lastIndex).y);
  return Math.min(row * COLUMN_COUNT + column, lastIndex);
}

/** Returns how far the tile at `index` moves, in points, to make way for `drag`. */
export function getDisplacement(index: number, drag: Drag | undefined, cellSize: number): Offset {
  let displayedIndex = index;
  if (drag && drag.fromIndex < index && index <= drag.toIndex) {
    displayedIndex = index - 1;
  } else if (drag && drag.toIndex <= index && index < drag.fromIndex) {
    displayedIndex = index + 1;
  }
  const [from, to] = [getCell(index), getCell(displayedIndex)];
  return { x: (to.x - from.x) * cellSize, y: (to.y - from.y) * cellSize };
}
