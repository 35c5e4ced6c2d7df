import { ResumeParseError } from '../ResumeParseError';
import { markRegionStart } from './paragraphs';
import type { Paragraph } from './types';
import { unzipParts } from './unzipParts';
import { WordXmlReader } from './WordXmlReader';

/** Word Online names its main part document2.xml. */
const TEXT_PART_NAME = /^word\/(?:header|document|footer)\d*\.xml$/;
const MAIN_PART_PREFIX = 'word/document';
const PART_PREFIXES_IN_READING_ORDER = ['word/header', MAIN_PART_PREFIX, 'word/footer'];

/** Returns the paragraphs of a DOCX file's headers, body and footers. */
export function readDocx(bytes: Uint8Array): Paragraph[] {
  const parts = [...unzipParts(bytes, TEXT_PART_NAME)];
  if (!parts.some(([name]) => name.startsWith(MAIN_PART_PREFIX))) {
    throw new ResumeParseError('unsupportedFormat');
  }
  const reader = new WordXmlReader();
  return PART_PREFIXES_IN_READING_ORDER.flatMap(prefix =>
    parts
      .filter(([name]) => name.startsWith(prefix))
      .flatMap(([, xml]) => markRegionStart(reader.readPart(xml.toString()))),
  );
}
