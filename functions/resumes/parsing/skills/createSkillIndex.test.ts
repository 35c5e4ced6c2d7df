import { parseLines } from '@/tests/fixtures/resumes/parseFixture';

import { MAX_SKILL_COUNT } from '../resumeDetails';
import vocabulary from './data/vocabulary.json';
import { createKey } from './tokens';

function findSkillNames(...lines: string[]) {
  return parseLines(lines)
    .skills.map(skill => skill.name)
    .sort();
}

describe('a sentence', () => {
  it('yields names that are symbols or single letters', () => {
    expect(findSkillNames('Wrote services in C++, C#, .NET, Go and R.')).toEqual([
      '.NET',
      'C#',
      'C++',
      'Go',
      'R',
    ]);
  });

  it.each([
    ['Rewrote the ledger in Go.', 'Go'],
    ['Cleaned the survey using R for a charity.', 'R'],
    ['Built Excel models for the board.', 'Excel'],
    ['Mentored two graduates.', 'mentoring'],
    ['Offered counseling to families.', 'counseling'],
    ['Fluent in Polish.', 'Polish'],
  ])('"%s" yields %s', (sentence, expectedName) => {
    expect(findSkillNames(sentence)).toEqual([expectedName]);
  });

  it.each([
    'Owned the go-to-market plan.',
    'Owned the Go-To-Market plan and the Go Live weekend.',
    'Worked in R&D and in R & D.',
    'Raised a Series C with C-suite backing.',
    'Excel at helping the community follow new laws.',
    'Launched in the German market.',
    'Sat beside the marketing team.',
    'Passed English (C) and French (C).',
  ])('"%s" yields nothing', sentence => {
    expect(findSkillNames(sentence)).toEqual([]);
  });
});

describe('a skills list', () => {
  it.each([
    ['finds skills outside the vocabulary', 'Hoof Trimming; FarmIQ', ['FarmIQ', 'hoof trimming']],
    [
      'drops levels',
      'Proficient in Xero, Excel (advanced), French - Native, SQL 5 years',
      ['Excel', 'French', 'SQL', 'Xero'],
    ],
    ['drops the label of a group', 'Databases\tRedis, MySQL', ['MySQL', 'Redis']],
    ['splits joined tools', 'C/C++, Dentrix and ABELDent', ['ABELDent', 'C', 'C++', 'Dentrix']],
    [
      'keeps one skill that contains "and"',
      'Brake and suspension repair',
      ['brake and suspension repair'],
    ],
    ['turns traits into nouns', 'Team player, Punctual', ['punctuality', 'teamwork']],
    ['keeps one of two synonyms', 'Postgres, PostgreSQL', ['Postgres']],
    [
      'rejects items that are not skills',
      'Friendly, Fast learner, Able to lift boxes, Full driving licence, London',
      [],
    ],
    ['ignores hobbies', 'Interests: kayaking, chess', []],
  ])('%s', (_behavior, line, expectedNames) => {
    expect(findSkillNames('SKILLS', line)).toEqual(expectedNames);
  });

  it('takes the kind of an unknown skill from its label', () => {
    expect(parseLines(['SKILLS', 'Software: Vagaro']).skills).toMatchObject([
      { name: 'Vagaro', kind: 'tool' },
    ]);
  });

  it('is bounded', () => {
    const names = Array.from({ length: 2 * MAX_SKILL_COUNT }, (_, index) => `Widget${index}`);
    expect(findSkillNames('SKILLS', names.join(', '))).toHaveLength(MAX_SKILL_COUNT);
  });
});

it("does not take an employer's name for a skill", () => {
  expect(findSkillNames('EXPERIENCE', 'Receptionist, Salesforce, 2020 - 2022')).toEqual([]);
});

it('defines each vocabulary term once', () => {
  const keys = vocabulary.flatMap(field => Object.values(field.skills).flat(2)).map(createKey);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
