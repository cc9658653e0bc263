import { computeBounds, listCrossings } from "../geometry/polygons.js";
import { roundTo } from "../numbers.js";

/** Creates a raster over the bounding box of `rings`, with cells of at least `cellSizeM`. Cells inside are set to 1. */
export function createGrid(rings, cellSizeM) {
  const { minX, minY, maxX, maxY } = computeBounds(rings.flat());
  // The epsilon keeps the cell count stable when a length is an exact multiple of `cellSizeM`.
  const countCells = (lengthM) => Math.max(1, Math.floor(lengthM / cellSizeM + 0.0137));
  const columnCount = countCells(maxX - minX);
  const rowCount = countCells(maxY - minY);
  const grid = {
    minX,
    minY,
    columnCount,
    rowCount,
    cellWidth: (maxX - minX) / columnCount,
    cellHeight: (maxY - minY) / rowCount,
    cells: new Uint8Array(columnCount * rowCount),
  };
  for (const ring of rings) fillRing(grid, ring, 1);
  return grid;
}

/** Sets every cell whose centre is inside `ring` to `value`. */
export function fillRing(grid, ring, value) {
  const clampIndex = (index, count) => Math.min(count, Math.max(0, Math.round(index)));
  const toColumn = (x) => clampIndex((x - grid.minX) / grid.cellWidth, grid.columnCount);
  const toRow = (y) => clampIndex((y - grid.minY) / grid.cellHeight, grid.rowCount);
  const { minY, maxY } = computeBounds(ring);
  for (let row = toRow(minY), endRow = toRow(maxY); row < endRow; row++) {
    const crossings = listCrossings(ring, grid.minY + (row + 0.5) * grid.cellHeight);
    const rowOffset = row * grid.columnCount;
    for (let index = 0; index < crossings.length; index += 2) {
      grid.cells.fill(value, rowOffset + toColumn(crossings[index]), rowOffset + toColumn(crossings[index + 1]));
    }
  }
}

/** Merges the cells that satisfy `isIncluded(cellIndex)` into rectangles of [minX, minY, maxX, maxY]. */
export function mergeCells(grid, isIncluded) {
  const spans = [];
  const lastSpanByColumns = new Map();
  for (let row = 0; row < grid.rowCount; row++) {
    for (let column = 0; column < grid.columnCount; column++) {
      const startColumn = column;
      while (column < grid.columnCount && isIncluded(row * grid.columnCount + column)) column++;
      if (column === startColumn) continue;
      const columnsKey = `${startColumn}:${column}`;
      const previousSpan = lastSpanByColumns.get(columnsKey);
      if (previousSpan?.endRow === row) {
        previousSpan.endRow = row + 1;
      } else {
        spans.push({ startColumn, endColumn: column, startRow: row, endRow: row + 1 });
        lastSpanByColumns.set(columnsKey, spans.at(-1));
      }
    }
  }
  const toX = (column) => roundTo(grid.minX + column * grid.cellWidth, 3);
  const toY = (row) => roundTo(grid.minY + row * grid.cellHeight, 3);
  return spans.map((span) => [toX(span.startColumn), toY(span.startRow), toX(span.endColumn), toY(span.endRow)]);
}
