import { isStandardHeading } from '../sections/headings';
import { isDateOnly } from '../text/dates';
import { isUpperCase } from '../text/words';
import { isPhraseBoundary, removeBullet } from './paragraphs';
import type { TextBox } from './types';

// Distances are multiples of the font size.
const BASELINE_TOLERANCE = 0.45;
const MIN_SPACE_GAP = 0.12;
const MIN_CELL_GAP = 1;
const MIN_CELL_GAP_AFTER_DATE = 0.6;
const MAX_BULLET_GAP = 3;
const OVERPRINT_TOLERANCE = 0.1;

/** A run of text on one baseline with no wide gap in it. */
export interface Cell extends TextBox {
  /** Equal for cells that are level with each other. */
  rowIndex: number;
  /** The left edge of the text after a separately drawn bullet. */
  textLeft: number;
  lastFontName: string;
}

export function getFontKey({ fontName, fontSize }: Cell): string {
  return `${fontName} ${fontSize.toFixed(1)}`;
}

function groupRows(fragments: TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  for (const fragment of fragments.toSorted((first, second) => first.baseline - second.baseline)) {
    const row = rows.at(-1);
    const baseline = row?.[0]?.baseline ?? -Infinity;
    if (row && fragment.baseline - baseline < fragment.fontSize * BASELINE_TOLERANCE) {
      row.push(fragment);
    } else {
      rows.push([fragment]);
    }
  }
  return rows.map(row => row.sort((first, second) => first.left - second.left));
}

/** Some producers simulate bold type or a shadow by drawing the same text twice. */
function isOverprint(fragment: TextBox, previous: TextBox | undefined): boolean {
  return (
    fragment.text === previous?.text &&
    fragment.left - previous.left < fragment.fontSize * OVERPRINT_TOLERANCE
  );
}

function startsCell(cell: Cell, fragment: TextBox, gap: number): boolean {
  const changesFormat =
    fragment.fontName !== cell.lastFontName ||
    (isUpperCase(cell.text) && !isUpperCase(fragment.text) && isStandardHeading(cell.text));
  return (
    gap > MIN_CELL_GAP ||
    (gap > MIN_CELL_GAP_AFTER_DATE && isDateOnly(cell.text)) ||
    (gap > MIN_SPACE_GAP && changesFormat && isPhraseBoundary(cell.text, fragment.text))
  );
}

function mergeRow(row: TextBox[], rowIndex: number): Cell[] {
  const cells: Cell[] = [];
  for (const fragment of row.filter((box, index) => !isOverprint(box, row[index - 1]))) {
    const next: Cell = {
      ...fragment,
      rowIndex,
      textLeft: fragment.left,
      lastFontName: fragment.fontName,
    };
    const cell = cells.at(-1);
    const gap = cell ? (fragment.left - cell.right) / fragment.fontSize : Infinity;
    if (
      cell &&
      gap < MAX_BULLET_GAP &&
      gap > MIN_SPACE_GAP &&
      cell.text.length === 1 &&
      !removeBullet(cell.text)
    ) {
      Object.assign(cell, next, { text: `• ${fragment.text}`, left: cell.left });
    } else if (!cell || startsCell(cell, fragment, gap)) {
      cells.push(next);
    } else {
      cell.text += (gap > MIN_SPACE_GAP ? ' ' : '') + fragment.text;
      cell.right = Math.max(cell.right, fragment.right);
      cell.lastFontName = fragment.fontName;
    }
  }
  return cells.filter(cell => removeBullet(cell.text));
}

/** Joins adjacent `fragments` into cells, ordered by row.  */
export function mergeFragments(fragments: TextBox[]): Cell[] {
  return groupRows(fragments).flatMap(mergeRow);
}
