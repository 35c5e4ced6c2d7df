import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { MAX_RESUME_PAGE_COUNT } from '@/domain/limits';

import { ResumeParseError } from '../ResumeParseError';
import { isLetterSpaced, removeLetterSpacing } from '../text/words';
import { MAX_CHARACTER_COUNT, normalizeText } from './paragraphs';
import type { TextBox } from './types';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;

/** Steeper text is a watermark or a decoration. */
const MAX_BASELINE_SLOPE = 0.1;
/** The share of the page height, at the top and at the bottom, that holds running headers. */
const MARGIN_SHARE = 0.08;
/** In multiples of the font size. It keeps the wide gap between spaced words from splitting them. */
const TRAILING_LETTER_SPACING = 0.3;
const PAGE_NUMBER = /^\W*\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?\W*$|\bpage \d/i;

async function readPage(page: PdfPage, pageTop: number): Promise<TextBox[]> {
  const { Util } = await getResolvedPDFJS();
  const viewport = page.getViewport({ scale: 1 });
  const boxes: TextBox[] = [];

  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) {
      continue;
    }
    const [scaleX, skewY, , scaleY, left, y] = Util.transform(viewport.transform, item.transform);
    const text = normalizeText(item.str).trim();
    const isHorizontal = Math.abs(skewY) < scaleX * MAX_BASELINE_SLOPE;
    const isInMargin = Math.min(y, viewport.height - y) < viewport.height * MARGIN_SHARE;
    if (!text || !isHorizontal || (isInMargin && PAGE_NUMBER.test(text))) {
      continue;
    }
    const fontSize = Math.abs(scaleY);
    const isSpaced = isLetterSpaced(text);
    boxes.push({
      text: isSpaced ? removeLetterSpacing(text) : text,
      left,
      right: left + item.width + (isSpaced ? TRAILING_LETTER_SPACING * fontSize : 0),
      baseline: pageTop + y,
      fontSize,
      fontName: item.fontName,
    });
  }
  return boxes;
}

async function readPages(pdf: PdfDocument): Promise<TextBox[]> {
  if (pdf.numPages > MAX_RESUME_PAGE_COUNT) {
    throw new ResumeParseError('tooManyPages');
  }
  const pages: TextBox[][] = [];
  let pageTop = 0;
  let characterCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const boxes = await readPage(page, pageTop);
    characterCount += boxes.reduce((sum, box) => sum + box.text.length, 0);
    if (characterCount > MAX_CHARACTER_COUNT) {
      throw new ResumeParseError('tooManyPages');
    }
    pages.push(boxes);
    pageTop += page.getViewport({ scale: 1 }).height;
  }
  return pages.flat();
}

/** Returns the positioned text fragments of a PDF. */
export async function readPdf(bytes: Uint8Array): Promise<TextBox[]> {
  // Loaded outside the try block, so that a missing module is not reported as a corrupt file.
  const { VerbosityLevel } = await getResolvedPDFJS();
  let pdf: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it is given, and prints warnings to standard output.
    pdf = await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: VerbosityLevel.ERRORS,
      maxImageSize: 0,
    });
    return await readPages(pdf);
  } catch (cause) {
    if (cause instanceof ResumeParseError) {
      throw cause;
    }
    const isEncrypted = (cause as Error).name === 'PasswordException';
    throw new ResumeParseError(isEncrypted ? 'encrypted' : 'corrupt', { cause });
  } finally {
    await pdf?.destroy();
  }
}
