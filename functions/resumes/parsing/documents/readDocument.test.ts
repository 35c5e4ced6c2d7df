import { PDFDocument, PDFName } from 'pdf-lib';

import {
  createDocx,
  createHeaderPart,
  createParagraphsXml,
  createRunXml,
} from '@/tests/fixtures/resumes/createDocx';
import { createPdf, type PdfColumn } from '@/tests/fixtures/resumes/createPdf';
import { parseValidResume } from '@/tests/fixtures/resumes/parseFixture';

import { readDocument } from './readDocument';

async function readLines(bytes: Uint8Array) {
  return (await readDocument(bytes)).map(paragraph => paragraph.text);
}

async function readColumns(...columns: PdfColumn[]) {
  return readLines(await createPdf(columns));
}

function createTableXml(cells: string[][]) {
  return `<w:tbl><w:tr>${cells.map(lines => `<w:tc>${createParagraphsXml(lines)}</w:tc>`).join('')}</w:tr></w:tbl>`;
}

function createTextBoxXml(lines: string[]) {
  const content = `<w:txbxContent>${createParagraphsXml(lines)}</w:txbxContent>`;
  return `<w:p><w:r><mc:AlternateContent><mc:Choice>${content}</mc:Choice><mc:Fallback>${content}</mc:Fallback></mc:AlternateContent></w:r></w:p>`;
}

describe('PDF', () => {
  const sidebar = ['SKILLS', 'Wound care', 'Triage', 'Syringe drivers', '', 'LANGUAGES', 'Welsh'];
  const main = [
    'EXPERIENCE',
    'Staff Nurse, Elmfield Hospice, 2020 - 2024',
    '• Set up syringe drivers',
    'Student Nurse, Tarn Infirmary, 2017 - 2020',
    '• Assisted with triage',
  ];

  it.each([
    ['left', 40, 200],
    ['right', 440, 40],
  ])(
    'gives the same details with a %s sidebar as in one column',
    async (_side, sidebarX, mainX) => {
      const twoColumns = await createPdf([
        { x: sidebarX, lines: sidebar },
        { x: mainX, lines: main },
      ]);
      const oneColumn = await createPdf([{ x: 40, lines: [...sidebar, '', ...main] }]);
      expect(await parseValidResume(twoColumns)).toEqual(await parseValidResume(oneColumn));
    },
  );

  it('reads a margin of dates together with its rows', async () => {
    expect(
      await readColumns(
        { x: 40, lines: ['2020 - 2024', '2017 - 2020'] },
        { x: 140, lines: ['Buyer, Elmfield Stores', 'Clerk, Tarn Foods'] },
      ),
    ).toEqual(['2020 - 2024\tBuyer, Elmfield Stores', '2017 - 2020\tClerk, Tarn Foods']);
  });

  it('expands ligature glyphs', async () => {
    const pdf = await PDFDocument.create();
    const page = pdf.addPage();
    const font = pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Times-Roman' });
    page.node.setFontDictionary(PDFName.of('F1'), pdf.context.register(font));
    // Octal 257 is the "fl" ligature in the font's standard encoding.
    page.node.addContentStream(
      pdf.context.register(
        pdf.context.stream('BT /F1 10 Tf 50 700 Td (Air\\257ow, Snow\\257ake) Tj ET'),
      ),
    );
    expect(await readLines(await pdf.save())).toEqual(['Airflow, Snowflake']);
  });

  it.each([
    ['closes up letter spacing', ['W O R K H I S T O R Y'], ['WORK HISTORY']],
    [
      'joins a skill that wraps',
      ['Python, Tableau, Project', 'Management, SQL'],
      ['Python, Tableau, Project Management, SQL'],
    ],
    [
      'removes a hyphen that marks a line break',
      ['Led the devel-', 'opment of an app'],
      ['Led the development of an app'],
    ],
    [
      'keeps the hyphen of a compound',
      ['Led a customer-', 'facing team'],
      ['Led a customer-facing team'],
    ],
    [
      'keeps the items of an unmarked list apart',
      ['Stock rotation', 'Merchandising', 'Tills'],
      ['Stock rotation', 'Merchandising', 'Tills'],
    ],
  ])('%s', async (_behavior, lines, expectedLines) => {
    expect(await readColumns({ x: 40, lines })).toEqual(expectedLines);
  });
});

describe('DOCX', () => {
  it.each([
    ['joins a table row of one-line cells', createTableXml([['Buyer'], ['2020']]), ['Buyer\t2020']],
    [
      'reads longer table cells in turn',
      createTableXml([
        ['SKILLS', 'Excel'],
        ['EXPERIENCE', 'Buyer'],
      ]),
      ['SKILLS', 'Excel', 'EXPERIENCE', 'Buyer'],
    ],
    ['reads a text box once', createTextBoxXml(['Excel']), ['Excel']],
    [
      'moves a text box with its own section after the body',
      createParagraphsXml(['EXPERIENCE']) +
        createTextBoxXml(['SKILLS', 'Excel']) +
        createParagraphsXml(['Buyer']),
      ['EXPERIENCE', 'Buyer', 'SKILLS', 'Excel'],
    ],
    [
      'joins the runs of one word',
      `<w:p>${createRunXml('Ex')}${createRunXml('cel')}</w:p>`,
      ['Excel'],
    ],
    [
      'splits a paragraph at a line break',
      `<w:p>${createRunXml('Excel')}<w:r><w:br/></w:r>${createRunXml('Xero')}</w:p>`,
      ['Excel', 'Xero'],
    ],
    [
      'separates a bold title from a plain employer',
      `<w:p>${createRunXml('Senior Buyer ', '<w:b/>')}${createRunXml('Tarn Foods')}</w:p>`,
      ['Senior Buyer\tTarn Foods'],
    ],
    [
      'omits deleted text',
      `<w:p>${createRunXml('Excel')}<w:del>${createRunXml(', Xero')}</w:del></w:p>`,
      ['Excel'],
    ],
    [
      'omits hidden text',
      `<w:p>${createRunXml('Excel')}${createRunXml(', Xero', '<w:vanish/>')}</w:p>`,
      ['Excel'],
    ],
  ])('%s', async (_behavior, bodyXml, expectedLines) => {
    expect(await readLines(createDocx(bodyXml))).toEqual(expectedLines);
  });

  it('reads the page header before the body', async () => {
    const bytes = createDocx(createParagraphsXml(['EXPERIENCE']), {
      'word/header1.xml': createHeaderPart(['Payroll specialist']),
    });
    expect(await readLines(bytes)).toEqual(['Payroll specialist', 'EXPERIENCE']);
  });
});
