import { QUESTION_BATCH_SIZE } from '@/domain/limits';
import { DIFFICULTIES, questionSchema } from '@/domain/question';
import { RESUME_LINES, RESUME_SKILLS } from '@/tests/fixtures/resumes';
import { parseLines } from '@/tests/fixtures/resumes/parseFixture';

import { type ResumeDetails, SKILL_KINDS, type SkillKind } from '../parsing/resumeDetails';
import { generateQuestionBatch, type QuestionDraft } from './generateQuestionBatch';

function getTexts(drafts: QuestionDraft[]) {
  return drafts.map(draft => draft.text);
}

function generateUntilExhausted(
  details: ResumeDetails,
  drafts: QuestionDraft[] = [],
): QuestionDraft[] {
  const batch = generateQuestionBatch(details, getTexts(drafts));
  return batch.length === 0 ? drafts : generateUntilExhausted(details, [...drafts, ...batch]);
}

function createOneSkillDetails(kind: SkillKind): ResumeDetails {
  return { ...parseLines([]), skills: [{ name: 'Quux', kind, careerTrack: 'general' }] };
}

describe('an ordinary resume', () => {
  const details = parseLines(RESUME_LINES);
  const firstBatch = generateQuestionBatch(details, []);
  const allDrafts = generateUntilExhausted(details);
  const allTexts = getTexts(allDrafts);

  it('gets one batch at a time', () => {
    expect(firstBatch).toHaveLength(QUESTION_BATCH_SIZE);
  });

  it('gets at least five batches', () => {
    expect(allDrafts.length).toBeGreaterThanOrEqual(5 * QUESTION_BATCH_SIZE);
  });

  it('never gets a question twice', () => {
    expect(new Set(allTexts).size).toBe(allTexts.length);
  });

  it('gets the same next batch whatever the order of the existing texts', () => {
    const existingTexts = getTexts(firstBatch);
    expect(generateQuestionBatch(details, existingTexts.toReversed())).toEqual(
      generateQuestionBatch(details, existingTexts),
    );
  });

  it('has a skill named in every question', () => {
    const skillPattern = new RegExp(RESUME_SKILLS.join('|'), 'i');
    expect(allTexts.filter(text => !skillPattern.test(text))).toEqual([]);
  });

  it('has a job or project named in at least four of the first ten', () => {
    expect(
      getTexts(firstBatch).filter(text => /Harbourline|Pennywhistle|Tide Tracker/.test(text))
        .length,
    ).toBeGreaterThanOrEqual(4);
  });

  it('never has a skill paired with a job that does not mention it', () => {
    expect(
      allTexts.filter(
        text =>
          text.includes('Pennywhistle') &&
          /Python|Airflow|Snowflake|forecasting|mentoring|Spanish/.test(text),
      ),
    ).toEqual([]);
  });

  it('gets every difficulty in the first batch', () => {
    expect(new Set(firstBatch.map(draft => draft.difficulty))).toEqual(new Set(DIFFICULTIES));
  });

  it('gets several answer types in the first batch', () => {
    expect(new Set(firstBatch.map(draft => draft.answerType)).size).toBeGreaterThanOrEqual(3);
  });

  it("gets the career track of each question's skill", () => {
    expect(
      allDrafts.find(draft => draft.text.includes('strengths of Tableau'))?.careerTracks,
    ).toEqual(['data']);
  });

  it('gets only valid questions', () => {
    const draftSchema = questionSchema.omit({ id: true, ownerId: true, sourceResumeId: true });
    expect(allDrafts.map(draft => draftSchema.parse(draft))).toEqual(allDrafts);
  });
});

it.each(SKILL_KINDS)('fills a batch from a single %s', kind => {
  expect(generateQuestionBatch(createOneSkillDetails(kind), [])).toHaveLength(QUESTION_BATCH_SIZE);
});

it('shares no wording between a tool, a spoken language, a soft skill and a certification', () => {
  const kinds = ['tool', 'spokenLanguage', 'softSkill', 'certification'] as const;
  const texts = kinds.flatMap(kind =>
    getTexts(generateUntilExhausted(createOneSkillDetails(kind))),
  );
  expect(new Set(texts).size).toBe(texts.length);
});

describe('a resume with one job that mentions one skill', () => {
  const details = parseLines([
    'EXPERIENCE',
    "Payroll Clerk, O'Neil & Sons Inc., 2020",
    'SKILLS',
    RESUME_SKILLS.join(', '),
  ]);
  const jobTexts = getTexts(generateQuestionBatch(details, [])).filter(text =>
    text.includes("O'Neil & Sons Inc."),
  );

  it('still has the job named in four questions', () => {
    expect(jobTexts).toHaveLength(4);
  });

  it('does not have a title named that repeats the skill', () => {
    expect(jobTexts.join()).not.toContain('Payroll Clerk');
  });
});
