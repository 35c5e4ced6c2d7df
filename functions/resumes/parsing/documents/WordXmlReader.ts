import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { MAX_NAME_LENGTH } from '../resumeDetails';
import { ResumeParseError } from '../ResumeParseError';
import { getSectionKind, isStandardHeading } from '../sections/headings';
import {
  createParagraph,
  isPhraseBoundary,
  markRegionStart,
  MAX_CHARACTER_COUNT,
  normalizeText,
} from './paragraphs';
import type { Paragraph } from './types';

/** A text box's copy for old readers, tab stop definitions, and superseded tracked changes. */
const SKIPPED_ELEMENTS = new Set([
  'mc:Fallback',
  'w:tabs',
  'w:del',
  'w:moveFrom',
  'w:pPrChange',
  'w:rPrChange',
]);
const FORMAT_ELEMENTS = new Set(['w:rStyle', 'w:b', 'w:sz', 'w:caps', 'w:color']);
const CONTAINER_ELEMENTS = new Set(['w:tr', 'w:tc', 'w:txbxContent']);
const CHARACTER_ELEMENTS = new Map([
  ['w:tab', '\t'],
  ['w:ptab', '\t'],
  ['w:br', '\n'],
  ['w:cr', '\n'],
  ['w:noBreakHyphen', '-'],
  ['w:sym', '•'],
]);
const FALSE_VALUES = new Set(['0', 'false', 'off']);
/** People align text with repeated spaces as well as with tabs. */
const ALIGNMENT_SPACES = /[ \u00A0]{3,}/g;

/** Several times what `MAX_RESUME_PAGE_COUNT` pages need with each word formatted separately. */
const MAX_ELEMENT_COUNT = 1_000_000;
const MAX_CONTAINER_DEPTH = 50;

interface OpenParagraph {
  lines: { text: string; runFormat: string }[];
  styleName: string;
  isListItem: boolean;
}

function separatesPhrases(before: string, after: string): boolean {
  return (
    before.length <= MAX_NAME_LENGTH &&
    (before.endsWith(' ') || after.startsWith(' ')) &&
    isPhraseBoundary(before.trim(), after.trim())
  );
}

function hasOwnSection(paragraphs: Paragraph[]): boolean {
  return paragraphs
    .slice(0, -1)
    .some(
      ({ text }) =>
        isStandardHeading(text) && !text.endsWith(':') && getSectionKind(text) !== 'achievements',
    );
}

/** Joins a table row of one-line `cells` with tabs. Longer cells are read one after another. */
function joinCells(cells: Paragraph[][]): Paragraph[] {
  const paragraphs = cells.flat();
  const [first, ...others] = paragraphs;
  const isOneLine =
    paragraphs.length === cells.length &&
    !others.some(({ isBullet, text }) => isBullet || isStandardHeading(text));
  return first && isOneLine
    ? [{ ...first, text: paragraphs.map(({ text }) => text).join('\t') }]
    : paragraphs;
}

/** Extracts paragraphs from WordprocessingML. It streams, because one part can hold 50 MB. */
export class WordXmlReader {
  /** The part, then each open row, cell or text box. Each holds its children's paragraphs. */
  private containers: Paragraph[][][] = [];
  /** Text boxes with sections of their own, which must not interrupt the section of their anchor. */
  private sidebars: Paragraph[][] = [];
  private openParagraphs: OpenParagraph[] = [];
  private run = { format: '', isHidden: false };
  private previousFormat = '';

  private isInText = false;
  private skippedDepth = 0;
  private characterCount = 0;
  private elementCount = 0;

  readPart(xml: string): Paragraph[] {
    this.containers = [[]];
    this.sidebars = [];
    const parser = new SaxesParser({ xmlns: false, position: false } as const);
    parser.on('opentag', tag => this.openElement(tag));
    parser.on('closetag', tag => this.closeElement(tag.name));
    parser.on('text', text => this.isInText && this.appendText(text.replaceAll('\n', ' ')));
    parser.on('error', cause => {
      throw new ResumeParseError('corrupt', { cause });
    });
    parser.write(xml).close();
    return [...this.containers.flat(), ...this.sidebars].flat();
  }

  private checkLimits(): void {
    if (this.characterCount > MAX_CHARACTER_COUNT || this.elementCount > MAX_ELEMENT_COUNT) {
      throw new ResumeParseError('tooManyPages');
    }
    if (this.containers.length > MAX_CONTAINER_DEPTH) {
      throw new ResumeParseError('corrupt');
    }
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    this.elementCount++;
    this.checkLimits();
    const paragraph = this.openParagraphs.at(-1);
    const value = attributes['w:val'] ?? '';
    const character = CHARACTER_ELEMENTS.get(name);
    if (this.skippedDepth > 0 || SKIPPED_ELEMENTS.has(name)) {
      this.skippedDepth++;
    } else if (CONTAINER_ELEMENTS.has(name)) {
      this.containers.push([]);
    } else if (name === 'w:p') {
      this.openParagraphs.push({
        lines: [{ text: '', runFormat: '' }],
        styleName: '',
        isListItem: false,
      });
    } else if (name === 'w:pStyle' && paragraph) {
      paragraph.styleName = value;
      paragraph.isListItem = /bullet/i.test(value);
    } else if (name === 'w:numId' && paragraph) {
      paragraph.isListItem = value !== '0';
    } else if (name === 'w:r') {
      this.run = { format: '', isHidden: false };
    } else if (name === 'w:vanish') {
      this.run.isHidden = !FALSE_VALUES.has(value);
    } else if (FORMAT_ELEMENTS.has(name) && !FALSE_VALUES.has(value)) {
      this.run.format += ` ${name}=${value}`;
    } else if (name === 'w:t') {
      this.isInText = true;
    } else if (character) {
      this.appendText(character);
    }
  }

  private closeElement(name: string): void {
    this.isInText = false;
    if (this.skippedDepth > 0) {
      this.skippedDepth--;
    } else if (name === 'w:p') {
      this.closeParagraph();
    } else if (CONTAINER_ELEMENTS.has(name)) {
      this.closeContainer(name);
    }
  }

  private appendText(text: string): void {
    this.characterCount += text.length;
    this.checkLimits();
    const lines = this.openParagraphs.at(-1)?.lines;
    const line = lines?.at(-1);
    if (text === '\n') {
      lines?.push({ text: '', runFormat: '' });
    } else if (line && !this.run.isHidden) {
      if (this.run.format !== this.previousFormat && separatesPhrases(line.text, text)) {
        line.text += '\t';
      }
      this.previousFormat = text.trim() ? this.run.format : this.previousFormat;
      line.runFormat = line.text ? line.runFormat : this.run.format;
      line.text += line.text ? text : text.trimStart();
    }
  }

  private closeParagraph(): void {
    const paragraph = this.openParagraphs.pop();
    const paragraphs = paragraph?.lines.map(({ text, runFormat }) =>
      createParagraph(
        normalizeText(text.replace(ALIGNMENT_SPACES, '\t')).trim(),
        paragraph.styleName + runFormat,
        paragraph.isListItem,
      ),
    );
    this.appendParagraphs(paragraphs?.filter(({ text }) => text) ?? []);
  }

  private closeContainer(name: string): void {
    const children = this.containers.pop() ?? [];
    const paragraphs = children.flat();
    if (name === 'w:tr') {
      this.appendParagraphs(joinCells(children));
    } else if (!hasOwnSection(paragraphs)) {
      this.appendParagraphs(paragraphs);
    } else if (name === 'w:tc') {
      this.appendParagraphs(markRegionStart(paragraphs));
    } else {
      this.sidebars.push(markRegionStart(paragraphs));
    }
  }

  private appendParagraphs(paragraphs: Paragraph[]): void {
    if (paragraphs.length > 0) {
      this.containers.at(-1)?.push(paragraphs);
    }
  }
}
