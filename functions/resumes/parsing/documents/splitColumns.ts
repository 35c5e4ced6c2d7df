import { isJobTitle } from '../entries/phrases';
import {
  getSectionKind,
  hasHeadingShape,
  isStandardHeading,
  MAX_HEADING_COUNT,
} from '../sections/headings';
import { isUpperCase } from '../text/words';
import { type Cell, getFontKey } from './mergeFragments';
import { endsWrappedText } from './mergeWrappedLines';

/** The cells from `startIndex` up to `endIndex`, none of which crosses `gutterX`. */
interface Band {
  gutterX: number;
  startIndex: number;
  endIndex: number;
}

/** Returns the whole rows around `heading` that leave `gutterX` empty. */
function findBand(cells: Cell[], heading: Cell, gutterX: number): Band {
  const crossing = cells.filter(cell => cell.left < gutterX && cell.right > gutterX);
  const top = crossing.findLast(cell => cell.rowIndex <= heading.rowIndex)?.rowIndex ?? -Infinity;
  const bottom = crossing.find(cell => cell.rowIndex >= heading.rowIndex)?.rowIndex ?? Infinity;
  return {
    gutterX,
    startIndex: cells.findLastIndex(cell => cell.rowIndex <= top) + 1,
    endIndex: cells.findLastIndex(cell => cell.rowIndex < bottom) + 1,
  };
}

/**
 * Returns the largest band with a section heading on each side of its gutter. The headings
 * distinguish independent columns from a margin of dates or labels, which is read row by row.
 */
function findColumnBand(cells: Cell[], headings: Set<Cell>): Band | undefined {
  const ownHeadings = cells.filter(cell => headings.has(cell));
  const minGutterX = Math.min(...ownHeadings.map(heading => heading.right));
  const leftEdges = [...new Set(cells.map(cell => Math.floor(cell.left)))].sort((a, b) => b - a);

  return ownHeadings
    .flatMap(heading =>
      leftEdges
        .filter(x => x > minGutterX && x <= heading.left)
        .map(gutterX => findBand(cells, heading, gutterX)),
    )
    .sort((a, b) => b.endIndex - b.startIndex - (a.endIndex - a.startIndex))
    .find(({ gutterX, startIndex, endIndex }) =>
      cells.slice(startIndex, endIndex).some(cell => headings.has(cell) && cell.left < gutterX),
    );
}

function splitRegion(cells: Cell[], headings: Set<Cell>): Cell[][] {
  const band = findColumnBand(cells, headings);
  if (!band) {
    return [cells];
  }
  const inside = cells.slice(band.startIndex, band.endIndex);
  const above = splitRegion(cells.slice(0, band.startIndex), headings);
  const left = splitRegion(
    inside.filter(cell => cell.left < band.gutterX),
    headings,
  );
  const right = splitRegion(
    inside.filter(cell => cell.left >= band.gutterX),
    headings,
  );
  const below = splitRegion(cells.slice(band.endIndex), headings);
  // The text below the band continues the column that reaches further down.
  const isLeftLonger = (inside.at(-1)?.left ?? 0) < band.gutterX;
  return isLeftLonger
    ? [...concatenateFlows(concatenateFlows(above, left), below), ...right]
    : [...concatenateFlows(above, left), ...concatenateFlows(right, below)];
}

/** Makes the first flow of `after` continue the last flow of `before`. */
function concatenateFlows(before: Cell[][], after: Cell[][]): Cell[][] {
  return [
    ...before.slice(0, -1),
    [...before.slice(-1), ...after.slice(0, 1)].flat(),
    ...after.slice(1),
  ];
}

function getStyleKey(cell: Cell): string {
  return `${getFontKey(cell)} ${isUpperCase(cell.text)}`;
}

function findBodyStyleKey(cells: Cell[]): string | undefined {
  const characterCounts = new Map<string, number>();
  for (const cell of cells) {
    const styleKey = getStyleKey(cell);
    characterCounts.set(styleKey, (characterCounts.get(styleKey) ?? 0) + cell.text.length);
  }
  return [...characterCounts].sort(([, first], [, second]) => second - first)[0]?.[0];
}

/** Returns the standard headings, and the less usual ones that are formatted like them. */
function findHeadings(cells: Cell[]): Cell[] {
  const standardHeadings = cells.filter(
    (cell, index) => isStandardHeading(cell.text) && !endsWrappedText(cells, index),
  );
  const styleKeys = new Set(standardHeadings.map(getStyleKey));
  styleKeys.delete(findBodyStyleKey(cells) ?? '');
  const styledHeadings = cells.filter(
    cell =>
      styleKeys.has(getStyleKey(cell)) &&
      hasHeadingShape(cell.text) &&
      !isJobTitle(cell.text) &&
      getSectionKind(cell.text) !== 'other',
  );
  return [...new Set([...standardHeadings, ...styledHeadings])].slice(0, MAX_HEADING_COUNT);
}

/** Divides `cells`, which are ordered by row, into text flows that are read one after another. */
export function splitColumns(cells: Cell[]): Cell[][] {
  return splitRegion(cells, new Set(findHeadings(cells)));
}
