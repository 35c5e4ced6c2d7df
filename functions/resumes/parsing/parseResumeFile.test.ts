import { strToU8, zipSync } from 'fflate';
import { PDFDocument, PDFHexString } from 'pdf-lib';

import {
  MAX_RESUME_BYTES,
  MAX_RESUME_EXPANDED_BYTES,
  MAX_RESUME_PAGE_COUNT,
  MEGABYTE,
} from '@/domain/limits';
import { createResumePdf, RESUME_LINES, RESUME_SKILLS } from '@/tests/fixtures/resumes';
import { createDocx, createParagraphsXml } from '@/tests/fixtures/resumes/createDocx';
import { createPdf } from '@/tests/fixtures/resumes/createPdf';
import { parseValidResume } from '@/tests/fixtures/resumes/parseFixture';

import { MAX_CHARACTER_COUNT } from './documents/paragraphs';
import { parseResumeFile } from './parseResumeFile';
import { resumeDetailsSchema } from './resumeDetails';

const RESUME_XML = createParagraphsXml(RESUME_LINES);
const RESUME_COLUMNS = [{ x: 50, lines: RESUME_LINES }];

function createCompoundFile(streamName: string) {
  return Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.from(streamName, 'utf16le'),
  ]);
}

function createZipBomb() {
  return createDocx(RESUME_XML, {
    'word/media/image1.bmp': new Uint8Array(MAX_RESUME_EXPANDED_BYTES),
  });
}

function understateEntrySize(archive: Uint8Array) {
  const bytes = Buffer.from(archive);
  const declaredSize = Buffer.alloc(4);
  declaredSize.writeUInt32LE(MAX_RESUME_EXPANDED_BYTES);
  bytes.writeUInt32LE(100, bytes.indexOf(declaredSize));
  bytes.writeUInt32LE(100, bytes.lastIndexOf(declaredSize));
  return bytes;
}

async function createEncryptedPdf() {
  const pdf = await PDFDocument.load(await createResumePdf());
  const hash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return pdf.save({ useObjectStreams: false });
}

describe('an ordinary resume', () => {
  it('yields exactly its skills', async () => {
    const { skills } = await parseValidResume(await createResumePdf({ minSizeBytes: MEGABYTE }));
    expect(skills.toSorted()).toEqual(RESUME_SKILLS.toSorted());
  });

  it('is summarized by its roles, education and main skills', async () => {
    const { summary } = await parseValidResume(await createResumePdf());
    expect(summary).toBe(
      'Senior Analyst at Harbourline Freight. Other experience includes Pennywhistle Foods Ltd. ' +
        'BSc Geography at Northmoor University. Skills include Python, SQL and Tableau.',
    );
  });

  it('yields details that survive JSON and their schema unchanged', async () => {
    const { details } = await parseValidResume(await createResumePdf());
    expect(resumeDetailsSchema.parse(JSON.parse(JSON.stringify(details)))).toStrictEqual(details);
  });

  it('gives the same result as a PDF and as a DOCX', async () => {
    expect(await parseValidResume(createDocx(RESUME_XML))).toEqual(
      await parseValidResume(await createResumePdf()),
    );
  });

  it("leaves the caller's bytes usable", async () => {
    const bytes = await createResumePdf();
    await parseResumeFile(bytes);
    expect(bytes.length).toBeGreaterThan(0);
  });

  it('is accepted at the page limit', async () => {
    const bytes = await createPdf(RESUME_COLUMNS, { pageCount: MAX_RESUME_PAGE_COUNT });
    expect(await parseResumeFile(bytes)).toMatchObject({ status: 'parsed' });
  });

  it('is accepted at the size limit', async () => {
    const pdf = await createResumePdf({ minSizeBytes: MAX_RESUME_BYTES - 500 });
    const bytes = Buffer.concat([pdf, Buffer.alloc(MAX_RESUME_BYTES - pdf.length, '\n')]);
    expect(await parseResumeFile(bytes)).toMatchObject({ status: 'parsed' });
  });
});

describe('bad input', () => {
  it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['a file over the size limit', 'tooLarge', () => new Uint8Array(MAX_RESUME_BYTES + 1)],
    [
      'a PDF over the page limit',
      'tooManyPages',
      () => createPdf(RESUME_COLUMNS, { pageCount: MAX_RESUME_PAGE_COUNT + 1 }),
    ],
    [
      'a DOCX as long as a book',
      'tooManyPages',
      () => createDocx(createParagraphsXml(['a '.repeat(MAX_CHARACTER_COUNT)])),
    ],
    ['a DOCX that expands past the limit', 'expandsTooLarge', createZipBomb],
    [
      'a DOCX that understates its expanded size',
      'expandsTooLarge',
      () => understateEntrySize(createZipBomb()),
    ],
    ['a renamed text file', 'unsupportedFormat', () => strToU8(RESUME_LINES.join('\n'))],
    [
      'a renamed spreadsheet',
      'unsupportedFormat',
      () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
    ],
    ['a Word 97 document', 'unsupportedFormat', () => createCompoundFile('WordDocument')],
    ['a password-protected DOCX', 'encrypted', () => createCompoundFile('EncryptedPackage')],
    ['a password-protected PDF', 'encrypted', createEncryptedPdf],
    ['an empty file', 'corrupt', () => new Uint8Array()],
    ['a truncated PDF', 'corrupt', async () => (await createResumePdf()).slice(0, 300)],
    ['a truncated DOCX', 'corrupt', () => createDocx(RESUME_XML).slice(0, 300)],
    ['a DOCX with malformed XML', 'corrupt', () => createDocx('<w:p>')],
    ['a PDF without text', 'noText', () => createPdf([])],
    [
      "a scan with only its scanner's watermark",
      'noText',
      () => createPdf([{ x: 50, lines: ['Scanned with PocketScan for iOS'] }]),
    ],
    [
      'a document that is not a resume',
      'noSkills',
      () =>
        createDocx(
          createParagraphsXml([
            'The bins are collected on Tuesday, so please leave them by the gate.',
          ]),
        ),
    ],
  ])('rejects %s as %s', async (_description, failureReason, createFile) => {
    expect(await parseResumeFile(await createFile())).toEqual({ status: 'failed', failureReason });
  });
});
