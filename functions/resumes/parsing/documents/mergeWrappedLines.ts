import { hasOrganizationWord, isJobTitle } from '../entries/phrases';
import { isStandardHeading } from '../sections/headings';
import { findTerm } from '../skills/vocabulary';
import { containsDate, isDateOnly } from '../text/dates';
import { isProse, startsWithVerb } from '../text/sentences';
import { isDictionaryWord, isUpperCase, splitLabel, splitWords } from '../text/words';
import { type Cell, getFontKey } from './mergeFragments';
import { removeBullet, startsWithBullet } from './paragraphs';

// Distances are multiples of the font size.
const MAX_LINE_SPACING = 1.9;
const MAX_PLAIN_LINE_SPACING = 1.5;
const LINE_SPACING_TOLERANCE = 0.12;
const ALIGNMENT_TOLERANCE = 0.3;
const MAX_HANGING_INDENT = 2;
const FONT_SIZE_TOLERANCE = 0.04;
const MAX_ITEM_SPACING = 3;
const GUTTER_WIDTH = 2;

/** The number of cells or blocks on each side that are searched for a vertical neighbor. */
const NEIGHBOR_COUNT = 8;
const MAX_PARAGRAPH_LENGTH = 2000;
/** Covers the space before a word and the error of estimating its width. */
const WRAP_SLACK_CHARACTER_COUNT = 3;
const OPEN_ENDING = /(?:[,&/(]|\p{L}-|\b(?:AND|OF|and|or|of|in|at|for|to|with|the|by))$/u;
const CONTINUATION_START = /^(?:\p{Ll}+(?![\p{L}@]|\.\p{L})|[&(])/u;

/** The lines of one wrapped paragraph. */
export interface Block {
  text: string;
  first: Cell;
  last: Cell;
}

function getLineSpacing(upper: Cell, lower: Cell): number {
  return (lower.baseline - upper.baseline) / lower.fontSize;
}

/** Whether `lower` has the size and the left, right or center alignment of `upper`. */
function isAligned(upper: Cell, lower: Cell): boolean {
  const indent = (lower.left - upper.textLeft) / lower.fontSize;
  const rightOffset = (lower.right - upper.right) / lower.fontSize;
  const isHanging = startsWithBullet(upper.text) && Math.abs(indent) < MAX_HANGING_INDENT;
  return (
    Math.abs(upper.fontSize / lower.fontSize - 1) < FONT_SIZE_TOLERANCE &&
    (isHanging ||
      [indent, rightOffset, indent + rightOffset].some(
        offset => Math.abs(offset) < ALIGNMENT_TOLERANCE,
      ))
  );
}

function isBelow(upper: Cell, lower: Cell, maxLineSpacing: number): boolean {
  return (
    lower.rowIndex > upper.rowIndex &&
    getLineSpacing(upper, lower) < maxLineSpacing &&
    isAligned(upper, lower)
  );
}

function getColumnKey(cell: Cell): string {
  return `${getFontKey(cell)} ${Math.round(cell.left)}`;
}

/** Returns a function that estimates the x coordinate at which a cell's line must wrap. */
function createRightEdgeFinder(cells: Cell[]): (cell: Cell) => number {
  const flowRight = cells.reduce((max, cell) => Math.max(max, cell.right), 0);
  const columnEdges = new Map<string, number>();
  cells.forEach((cell, index) => {
    const neighbor = cells[index + 1];
    if (neighbor?.rowIndex === cell.rowIndex && neighbor.right < flowRight - neighbor.fontSize) {
      columnEdges.set(getColumnKey(cell), neighbor.left - GUTTER_WIDTH * neighbor.fontSize);
    }
  });
  return cell => {
    const columnEdge = columnEdges.get(getColumnKey(cell)) ?? 0;
    return cell.right < columnEdge + GUTTER_WIDTH * cell.fontSize ? columnEdge : flowRight;
  };
}

/** Whether the first word of `next` would not have fitted after `line`. */
function isLineFull(line: Cell, next: Cell, rightEdge: number): boolean {
  const characterWidth = (next.right - next.left) / next.text.length;
  const [firstWord = ''] = splitWords(next.text);
  return line.right + (firstWord.length + WRAP_SLACK_CHARACTER_COUNT) * characterWidth > rightEdge;
}

/** Whether `upper` and `lower` are closer to each other than to the list items around them. */
function isSetTighter(upper: Cell, lower: Cell, nearbyCells: Cell[]): boolean {
  const peers = nearbyCells.filter(cell => cell.fontName === upper.fontName);
  const above = peers.findLast(cell => isBelow(cell, upper, MAX_ITEM_SPACING));
  const below = peers.find(cell => isBelow(lower, cell, MAX_ITEM_SPACING));
  const spacings = [
    ...(above ? [getLineSpacing(above, upper)] : []),
    ...(below ? [getLineSpacing(lower, below)] : []),
  ];
  if (spacings.length === 0) {
    // With nothing to compare, two lines are one item unless either is complete on its own.
    const isUpperComplete =
      isJobTitle(upper.text) || hasOrganizationWord(upper.text) || findTerm(upper.text);
    const isLowerComplete =
      lower.text.includes(' ') && (isJobTitle(lower.text) || hasOrganizationWord(lower.text));
    return (
      getLineSpacing(upper, lower) < MAX_PLAIN_LINE_SPACING && !isUpperComplete && !isLowerComplete
    );
  }
  return Math.min(...spacings) > getLineSpacing(upper, lower) + LINE_SPACING_TOLERANCE;
}

/** Decides from the wording alone whether `line` continues `text`. Returns undefined if it cannot. */
function continuesText(text: string, line: string): boolean | undefined {
  const joinedText = `${removeBullet(text)} ${line}`;
  if (startsWithBullet(line) || (splitLabel(line).label && !line.endsWith(':'))) {
    return false;
  }
  if (OPEN_ENDING.test(text)) {
    return true;
  }
  if (isStandardHeading(text) || isStandardHeading(line) || isStandardHeading(joinedText)) {
    return (
      isStandardHeading(joinedText) &&
      !isStandardHeading(text) &&
      isUpperCase(text) === isUpperCase(line)
    );
  }
  if (isDateOnly(text) || isDateOnly(line)) {
    return /[-–—]$/.test(text);
  }
  const startsInLowerCase =
    CONTINUATION_START.test(line) && !CONTINUATION_START.test(text) && !findTerm(line);
  if (startsInLowerCase || findTerm(joinedText)) {
    return true;
  }
  const startsStatement =
    text.endsWith('.') ||
    line.endsWith(':') ||
    startsWithVerb(line) ||
    (containsDate(line) && !isProse(line) && !startsWithBullet(text));
  return startsStatement ? false : undefined;
}

function continuesLayout(
  { text, first, last }: Block,
  cell: Cell,
  nearbyCells: Cell[],
  rightEdge: number,
): boolean {
  if (startsWithBullet(text)) {
    return cell.left - first.left > cell.fontSize * ALIGNMENT_TOLERANCE;
  }
  if (cell.fontName !== last.lastFontName || !isLineFull(last, cell, rightEdge)) {
    return false;
  }
  const isDatedRow = nearbyCells.some(
    other => other.rowIndex === cell.rowIndex && isDateOnly(other.text),
  );
  return (
    isProse(text) ||
    (!isDatedRow && (/[,•|]| at /.test(text) || isSetTighter(last, cell, nearbyCells)))
  );
}

/** Joins a wrapped line to `text`, and removes a hyphen that only marks the line break. */
function joinLines(text: string, nextLine: string): string {
  const prefix = /(\p{L}{1,30})-$/u.exec(text)?.[1];
  if (!prefix) {
    return `${text} ${nextLine}`;
  }
  const unhyphenated = text.slice(0, -1);
  const suffix = /^\p{Ll}+/u.exec(nextLine)?.[0];
  if (suffix && (isDictionaryWord(prefix + suffix) || findTerm(prefix + suffix))) {
    return unhyphenated + nextLine;
  }
  // react-pdf also writes a hyphen where it wraps between two words.
  return /^\p{Lu}\p{Ll}/u.test(nextLine) ? `${unhyphenated} ${nextLine}` : text + nextLine;
}

/** Whether the cell at `index` completes an unfinished line above it. */
export function endsWrappedText(cells: Cell[], index: number): boolean {
  const cell = cells[index];
  return cells
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index)
    .some(upper => cell && isBelow(upper, cell, MAX_LINE_SPACING) && OPEN_ENDING.test(upper.text));
}

/** Joins each line in `cells`, which are one text flow, to the line that it wraps from. */
export function mergeWrappedLines(cells: Cell[]): Block[] {
  const findRightEdge = createRightEdgeFinder(cells);
  const blocks: Block[] = [];
  cells.forEach((cell, index) => {
    const nearbyCells = cells.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT);
    const block = blocks
      .slice(-NEIGHBOR_COUNT)
      .findLast(({ last }) => isBelow(last, cell, MAX_LINE_SPACING));
    if (
      block &&
      block.text.length < MAX_PARAGRAPH_LENGTH &&
      (continuesText(block.text, cell.text) ??
        continuesLayout(block, cell, nearbyCells, findRightEdge(block.last)))
    ) {
      block.text = joinLines(block.text, cell.text);
      block.last = cell;
    } else {
      blocks.push({ text: cell.text, first: cell, last: cell });
    }
  });
  return blocks;
}
