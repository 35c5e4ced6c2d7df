import { hasHeadingShape } from '../sections/headings';
import { isProse } from '../text/sentences';
import { getFontKey, mergeFragments } from './mergeFragments';
import { type Block, mergeWrappedLines } from './mergeWrappedLines';
import { createParagraph, markRegionStart, startsWithBullet } from './paragraphs';
import { splitColumns } from './splitColumns';
import type { Paragraph, TextBox } from './types';

/** Makes one paragraph of the blocks that start on one row, except for bullets and unlabeled prose. */
function joinRows(blocks: Block[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  blocks.forEach(({ text, first }, index) => {
    const paragraph = paragraphs.at(-1);
    const isSameRow = blocks[index - 1]?.first.rowIndex === first.rowIndex;
    if (
      paragraph &&
      isSameRow &&
      !startsWithBullet(text) &&
      (!isProse(text) || hasHeadingShape(paragraph.text))
    ) {
      paragraph.text += `\t${text}`;
    } else {
      paragraphs.push(createParagraph(text, getFontKey(first)));
    }
  });
  return paragraphs;
}

/** Rebuilds paragraphs in reading order from the positioned text `fragments` of a PDF. */
export function layOutParagraphs(fragments: TextBox[]): Paragraph[] {
  return splitColumns(mergeFragments(fragments)).flatMap(flow =>
    markRegionStart(joinRows(mergeWrappedLines(flow))),
  );
}
