import type { Paragraph } from '../documents/types';
import { containsDate, isDateOnly } from '../text/dates';
import { isProse, startsWithVerb } from '../text/sentences';
import { splitLabel } from '../text/words';
import { isProperName, splitPhrases } from './phrases';

const MAX_HEADER_LINE_LENGTH = 200;
const HEADER_LABEL =
  /\b(?:company|employer|organi[sz]ation|position|role|title|designation|project|degree)\b/i;
const NARRATED_HEADER =
  /^(?:I |currently |presently )?work(?:ed|ing)? as (?:an? )?(.{3,60}?) (?:at|with|in|for) /i;
const SENTENCE_ENDING = / \p{Ll}{4,}\.$/u;
/** Separates a header from a description on the same line. */
const DESCRIPTION_SEPARATOR = /(?: [-–—|] |: |\t|(?<=[\d)])\. )/g;

/** One job, project or qualification. */
export interface Entry {
  headers: Paragraph[];
  descriptionLines: string[];
}

/** Tells whether a phrase is the one that each entry has once, such as its job title. */
type KeyPhraseTest = (text: string) => boolean;

function hasKeyPhrase(line: string, isKeyPhrase: KeyPhraseTest): boolean {
  return splitPhrases(line).some(({ text }) => isKeyPhrase(text));
}

/** Rewrites "Worked as a Buyer with Acme" as "Buyer at Acme". */
function rewriteNarratedHeader(paragraph: Paragraph): Paragraph {
  const text = paragraph.text.replace(NARRATED_HEADER, '$1 at ');
  return isProse(text) ? paragraph : { ...paragraph, text };
}

/** Returns the leading part of `paragraph` that names an entry, which may be all or none of it. */
function extractHeader({ text, isBullet }: Paragraph, isKeyPhrase: KeyPhraseTest): string {
  const start = text.slice(0, MAX_HEADER_LINE_LENGTH);
  const separator = [...start.matchAll(DESCRIPTION_SEPARATOR)].findLast(
    match =>
      isProse(text.slice(match.index + match[0].length)) && !isProse(text.slice(0, match.index)),
  );
  const header = text.slice(0, separator?.index);
  if (header.length > MAX_HEADER_LINE_LENGTH || isProse(header)) {
    return '';
  }
  if (hasKeyPhrase(header, isKeyPhrase)) {
    return !isBullet || containsDate(header) ? header : '';
  }
  const { label } = splitLabel(text);
  const isDetail =
    isBullet ||
    (label !== '' && !HEADER_LABEL.test(label)) ||
    (separator && startsWithVerb(text)) ||
    SENTENCE_ENDING.test(header);
  const hasName = splitPhrases(header).some(phrase => isProperName(phrase.text));
  return !isDetail && (hasName || containsDate(header)) ? header : '';
}

/** Splits consecutive header lines where their pattern of dates or key phrases repeats. */
function splitRepeatedHeaders(
  { headers, descriptionLines }: Entry,
  isKeyPhrase: KeyPhraseTest,
): Entry[] {
  const findIndexes = (test: (line: string) => boolean): number[] =>
    headers.flatMap(({ text }, index) => (test(text) ? [index] : []));
  const keyIndexes = findIndexes(line => hasKeyPhrase(line, isKeyPhrase));
  const dateIndexes = findIndexes(containsDate);
  const isOneEntryPerLine = headers.every(({ text }) => containsDate(text) && !isDateOnly(text));
  const anchors = isOneEntryPerLine || keyIndexes.length === 0 ? dateIndexes : keyIndexes;
  if (anchors.length < 2 || dateIndexes.length === 1) {
    return [{ headers, descriptionLines }];
  }
  // Every entry has as many lines after its anchor as the last one has.
  const trailingLineCount = headers.length - (anchors.at(-1) ?? 0);
  const endIndexes = anchors.map((anchor, index) =>
    Math.min(anchor + trailingLineCount, anchors[index + 1] ?? Infinity),
  );
  return endIndexes.map((endIndex, index) => ({
    headers: headers.slice(endIndexes[index - 1] ?? 0, endIndex),
    descriptionLines: index === endIndexes.length - 1 ? descriptionLines : [],
  }));
}

/** Divides the `paragraphs` of a section into entries. */
export function splitEntries(paragraphs: Paragraph[], isKeyPhrase: KeyPhraseTest): Entry[] {
  let entry: Entry = { headers: [], descriptionLines: [] };
  const entries = [entry];
  for (const paragraph of paragraphs.map(rewriteNarratedHeader)) {
    const header = extractHeader(paragraph, isKeyPhrase);
    const description = paragraph.text.slice(header.length).replace(/^[\s:|.–—-]+(?<=\s)/, '');
    if (header && entry.descriptionLines.length > 0) {
      entry = { headers: [], descriptionLines: [] };
      entries.push(entry);
    }
    if (header) {
      entry.headers.push({ ...paragraph, text: header });
    }
    if (description) {
      entry.descriptionLines.push(description);
    }
  }
  return entries.flatMap(merged => splitRepeatedHeaders(merged, isKeyPhrase));
}
