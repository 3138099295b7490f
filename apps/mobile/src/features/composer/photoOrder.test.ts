import { getDisplacement, getDropIndex } from './photoOrder';

const GRID = { cellSize: 100, photoCount: 6 };

test.each([
  ['stays before half a cell', 0, { x: 49, y: 0 }, 0],
  ['moves after half a cell', 0, { x: 51, y: 0 }, 1],
  ['moves down a row', 1, { x: 0, y: 100 }, 5],
  ['stops at the last photo', 3, { x: 0, y: 900 }, 5],
  ['does not wrap at the left edge', 4, { x: -300, y: 0 }, 4],
])('a dropped photo %s', (_name, fromIndex, translation, expected) => {
  expect(getDropIndex(fromIndex, translation, GRID)).toBe(expected);
});

test('a photo that makes way at the start of a row moves to the end of the row above', () => {
  expect(getDisplacement(4, { fromIndex: 0, toIndex: 5 }, 100)).toEqual({ x: 300, y: -100 });
});

test('a photo outside the dragged range stays', () => {
  expect(getDisplacement(0, { fromIndex: 3, toIndex: 1 }, 100)).toEqual({ x: 0, y: 0 });
});
