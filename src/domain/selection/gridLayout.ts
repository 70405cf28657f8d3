import { partitionPoint, range } from '../collections';
import { clamp, type Point } from '../geometry';

export const COLUMNS = 4;
export const HEADING_HEIGHT = 44;

/** A heading has no cells. */
interface GridRow {
  section: number;
  top: number;
  height: number;
  firstCell: number;
  cellCount: number;
}

/** Where everything in the grid is, from arithmetic alone. Points are in content coordinates. */
export class GridLayout {
  readonly cellSize: number;
  readonly rowCount: number;
  readonly height: number;
  private readonly sections: { firstRow: number; firstCell: number; top: number; size: number }[];

  constructor(sizes: number[], width: number) {
    this.cellSize = width / COLUMNS;
    let [firstRow, firstCell, top] = [0, 0, 0];
    this.sections = sizes.map((size) => {
      const section = { firstRow, firstCell, top, size };
      const rows = Math.ceil(size / COLUMNS);
      firstRow += 1 + rows;
      firstCell += size;
      top += HEADING_HEIGHT + rows * this.cellSize;
      return section;
    });
    this.rowCount = firstRow;
    this.height = top;
  }

  row(index: number): GridRow {
    const section =
      partitionPoint(this.sections.length, (i) => this.sections[i].firstRow <= index) - 1;
    const { firstRow, firstCell, top, size } = this.sections[section];
    const line = index - firstRow - 1;
    if (line < 0) return { section, top, height: HEADING_HEIGHT, firstCell, cellCount: 0 };
    return {
      section,
      top: top + HEADING_HEIGHT + line * this.cellSize,
      height: this.cellSize,
      firstCell: firstCell + line * COLUMNS,
      cellCount: Math.min(COLUMNS, size - line * COLUMNS),
    };
  }

  /** The nearest row, when `y` is outside the grid. */
  rowIndexAt(y: number): number {
    const below = partitionPoint(this.rowCount, (index) => this.row(index).top <= y);
    return Math.max(0, below - 1);
  }

  cellsOfRow(index: number): number[] {
    const { firstCell, cellCount } = this.row(index);
    return range(firstCell, firstCell + cellCount);
  }

  cellAt({ x, y }: Point): number | undefined {
    if (y < 0 || y >= this.height) return undefined;
    return this.cellsOfRow(this.rowIndexAt(y))[
      clamp(Math.floor(x / this.cellSize), 0, COLUMNS - 1)
    ];
  }

  /** Every cell that a straight move touches, in order, however far apart its ends are. */
  cellsAlong(from: Point, to: Point): number[] {
    const [firstRow, lastRow] = [from.y, to.y].sort((a, b) => a - b).map((y) => this.rowIndexAt(y));
    const crossings = [
      ...range(1, COLUMNS).map((column) => (column * this.cellSize - from.x) / (to.x - from.x)),
      ...range(firstRow, lastRow + 1).map((row) => (this.row(row).top - from.y) / (to.y - from.y)),
      (this.height - from.y) / (to.y - from.y),
    ].filter((share) => share > 0 && share < 1);

    const cuts = [0, ...crossings.sort((a, b) => a - b), 1];
    const shares = [0, ...cuts.slice(1).map((cut, i) => (cuts[i] + cut) / 2), 1];
    const cells = shares.map((share) =>
      this.cellAt({ x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) }),
    );
    return [...new Set(cells)].filter((cell) => cell !== undefined);
  }
}
