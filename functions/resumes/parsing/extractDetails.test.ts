import fc from 'fast-check';

import { RESUME_LINES } from '@/tests/fixtures/resumes';
import { parseLines } from '@/tests/fixtures/resumes/parseFixture';

import { resumeDetailsSchema } from './resumeDetails';

function findRoles(...lines: string[]) {
  return parseLines(['EXPERIENCE', ...lines]).roles.map(role => [role.title, role.employer]);
}

describe('roles', () => {
  it.each([
    'Senior Buyer, Tarn Foods, Kendal, 2020 - Present',
    'Senior Buyer at Tarn Foods (Jan 2020 to date)',
    'Tarn Foods | Senior Buyer | Boise, ID | 01/2020 – 06/2022',
    'TARN FOODS\tBoise, ID\nSenior Buyer\t2020 – 2022',
    '2020-04 - Current\tSenior Buyer (Nights)\nTarn Foods, Kendal',
    'Senior Buyer, Procurement\nTarn Foods-Boise, ID\nApril 2021 to Present',
    'Company: Tarn Foods\nDesignation: Senior Buyer\nDuration: 2020 to 2022',
    'Worked as a Senior Buyer with Tarn Foods from 2016 to 2019.',
  ])('finds the title and employer in %j', header => {
    expect(findRoles(...header.split('\n'))).toEqual([['Senior Buyer', 'Tarn Foods']]);
  });

  it('applies one employer to each title below it', () => {
    expect(
      findRoles('Tarn Foods', 'Buyer, 2021 - 2024', '• Ran tenders', 'Clerk, 2019 - 2021'),
    ).toEqual([
      ['Buyer', 'Tarn Foods'],
      ['Clerk', 'Tarn Foods'],
    ]);
  });

  it('gives freelance work no employer', () => {
    expect(
      findRoles('Tarn Foods', 'Buyer, 2021 - 2024', '• Ran tenders', 'Freelance Writer, 2019').at(
        -1,
      ),
    ).toEqual(['Freelance Writer', null]);
  });

  it('recognizes an unusual title by the position of the others', () => {
    expect(
      findRoles('Farm Manager - Kauri Downs, 2020', 'Shepherd - Glenaray, 2018').at(-1),
    ).toEqual(['Shepherd', 'Glenaray']);
  });

  it('finds jobs under a vague heading', () => {
    expect(parseLines(['CAREER SUMMARY', '2019 – 2025\tTarn Foods\tBuyer']).roles).toMatchObject([
      { employer: 'Tarn Foods' },
    ]);
  });

  it('does not take a referee for a job', () => {
    expect(parseLines(['REFERENCES', 'Joan Petrie, Site Manager, Tarn Foods, 2020']).roles).toEqual(
      [],
    );
  });

  it('ties each role to the skills in its own description', () => {
    expect(parseLines(RESUME_LINES).roles.map(role => role.skillNames.toSorted())).toEqual([
      ['Airflow', 'Python', 'Snowflake', 'forecasting', 'mentoring'],
      ['Excel', 'SQL', 'Tableau'],
    ]);
  });

  it('keeps a list of skills inside a job with that job', () => {
    const { roles } = parseLines([
      'EXPERIENCE',
      'Buyer, Tarn Foods, 2022',
      'Skills: SAP',
      'Clerk, Elmfield, 2020',
      'Skills: Xero',
    ]);
    expect(roles.map(role => role.skillNames)).toEqual([['SAP'], ['Xero']]);
  });

  it('ties an undescribed role to the skill that its title stands for', () => {
    expect(parseLines(['EXPERIENCE', 'Bookkeeper, Tarn Foods, 2022']).roles).toMatchObject([
      { skillNames: ['bookkeeping'] },
    ]);
  });
});

describe('projects', () => {
  it.each([
    'Tide Tracker | Python\t2021\n• Predicted swimming times',
    'Personal Project: Tide Tracker\nPredicted swimming times with Python.',
    '• Tide Tracker: a Python app that predicts swimming times',
  ])('finds the name and skills in %j', entry => {
    expect(parseLines(['PROJECTS', ...entry.split('\n')]).projects).toEqual([
      { name: 'Tide Tracker', skillNames: ['Python'] },
    ]);
  });
});

it('joins a degree to its subject and institution', () => {
  expect(
    parseLines(['EDUCATION', 'Northmoor University\t2019', 'Bachelor of Arts, History']).education,
  ).toMatchObject([
    { qualification: 'Bachelor of Arts in History', institution: 'Northmoor University' },
  ]);
});

describe('achievements', () => {
  it.each([
    ['Successfully reduced waste by 30%.', ['reduced waste by 30%']],
    ['Supervise 12 volunteers', ['supervise 12 volunteers']],
    ['Awarded a £5,000 grant for outreach', ['were awarded a £5,000 grant for outreach']],
    ['Joined the night team in 2021', []],
    ['Taught Year 4 pupils to swim', []],
    ['Grew my client list by 40%', []],
    ['Seasoned buyer with 20 years of experience', []],
  ])('turns "%s" into %j', (statement, expectedClauses) => {
    expect(
      parseLines(['ACHIEVEMENTS', statement]).achievements.map(({ clause }) => clause),
    ).toEqual(expectedClauses);
  });
});

describe('contact details', () => {
  const details = parseLines([
    ...RESUME_LINES,
    'Marta Quillfeather',
    'Xero, marta.quillfeather@example.com, +44 7700 900123, 14 Alder Road, mq.example.com',
    'EXPERIENCE',
    'Owner, Marta Quillfeather Photography, 2018',
    '• Sold 300 prints through https://example.com/shop',
    '• Answered 50 calls a day on 020 7946 0123',
  ]);

  it.each(['marta', 'quillfeather', 'example', '7700', '7946', 'alder', 'ls6'])(
    'omits "%s"',
    text => {
      expect(JSON.stringify(details).toLowerCase()).not.toContain(text);
    },
  );
});

it('yields valid details for any mixture of lines', () => {
  const fragment = fc.oneof(fc.constantFrom(...RESUME_LINES, '\t', ', '), fc.string());
  const line = fc.array(fragment, { maxLength: 3 }).map(fragments => fragments.join(''));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 40, size: 'max' }), lines => {
      expect(resumeDetailsSchema.safeParse(parseLines(lines)).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
