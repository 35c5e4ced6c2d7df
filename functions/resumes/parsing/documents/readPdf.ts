import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { MAX_RESUME_PAGE_COUNT } from '@/domain/limits';

import { ResumeParseError } from '../ResumeParseError';
import { isLetterSpaced } from '../text/words';
import { MAX_CHARACTER_COUNT, normalizeText } from './paragraphs';
import type { TextBox } from './types';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;
type Glyph = { unicode: string } | number;

/** Steeper text is a watermark or a decoration. */
const MAX_BASELINE_SLOPE = 0.1;
/** The share of the page height, at the top and at the bottom, that holds running headers. */
const MARGIN_SHARE = 0.08;
const PAGE_NUMBER = /^\W*\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?\W*$|\bpage \d/i;

/** Returns the glyphs of `page` in drawing order, without the spaces that PDF.js infers from gaps. */
async function readGlyphText(page: PdfPage): Promise<string> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const glyphs = fnArray.flatMap((operator, index): Glyph[] =>
    operator === OPS.showText ? argsArray[index][0] : [],
  );
  return normalizeText(
    glyphs.map(glyph => (typeof glyph === 'number' ? '' : glyph.unicode)).join(''),
  );
}

/** Turns "H E A D C H E F" into "HEAD CHEF" by finding its letters in `glyphText`. */
function removeLetterSpacing(text: string, glyphText: string): string {
  const characters = [...text.replaceAll(' ', '')];
  const pattern = characters.map(character => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'));
  return new RegExp(pattern.join(' ?')).exec(glyphText)?.[0] ?? text;
}

async function readPage(page: PdfPage, pageTop: number): Promise<TextBox[]> {
  const { Util } = await getResolvedPDFJS();
  const viewport = page.getViewport({ scale: 1 });
  const boxes: TextBox[] = [];
  let glyphText: string | undefined;

  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) {
      continue;
    }
    const [scaleX, skewY, , scaleY, left, y] = Util.transform(viewport.transform, item.transform);
    let text = normalizeText(item.str).trim();
    const isHorizontal = Math.abs(skewY) < scaleX * MAX_BASELINE_SLOPE;
    const isInMargin = Math.min(y, viewport.height - y) < viewport.height * MARGIN_SHARE;
    if (!text || !isHorizontal || (isInMargin && PAGE_NUMBER.test(text))) {
      continue;
    }
    if (isLetterSpaced(text)) {
      glyphText ??= await readGlyphText(page);
      text = removeLetterSpacing(text, glyphText);
    }
    boxes.push({
      text,
      left,
      right: left + item.width,
      baseline: pageTop + y,
      fontSize: Math.abs(scaleY),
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
