import { ResumeParseError } from '../ResumeParseError';
import { layOutParagraphs } from './layOutParagraphs';
import { readDocx } from './readDocx';
import { readPdf } from './readPdf';
import type { Paragraph } from './types';

/** PDF readers accept a signature anywhere in this many leading bytes. */
const HEADER_BYTES = 1024;
const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** Word stores a password-protected DOCX as this stream of a compound file. */
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

/** Returns the paragraphs of a PDF or DOCX file in reading order. The content decides the format. */
export async function readDocument(bytes: Uint8Array): Promise<Paragraph[]> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const header = buffer.toString('latin1', 0, HEADER_BYTES);
  if (header.startsWith(ZIP_SIGNATURE)) {
    return readDocx(bytes);
  }
  if (header.includes(PDF_SIGNATURE)) {
    return layOutParagraphs(await readPdf(bytes));
  }
  if (header.startsWith(COMPOUND_FILE_SIGNATURE) && buffer.includes(ENCRYPTED_STREAM_NAME)) {
    throw new ResumeParseError('encrypted');
  }
  throw new ResumeParseError(bytes.length === 0 ? 'corrupt' : 'unsupportedFormat');
}
