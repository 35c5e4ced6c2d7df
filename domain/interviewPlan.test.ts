import fc from 'fast-check';

import { CLOSING_QUESTION_IDS, OPENING_QUESTION_IDS, planInterview } from './interviewPlan';
import { MOCK_INTERVIEW_LENGTHS } from './mockInterview';
import { CAREER_TRACKS, DIFFICULTIES } from './question';

const DEFAULT_OPTIONS = {
  careerTrack: 'software',
  questionCount: 8,
  personalQuestions: [],
  recentQuestionIds: new Set(),
};

function checkAllPlans(checkPlan) {
  const options = fc.record({
    careerTrack: fc.constantFrom(...CAREER_TRACKS),
    questionCount: fc.constantFrom(...MOCK_INTERVIEW_LENGTHS),
  });
  fc.assert(
    fc.property(options, fc.nat(999), (planOptions, randomInteger) => {
      checkPlan(
        planInterview({ ...DEFAULT_OPTIONS, ...planOptions }, () => randomInteger / 1000),
        planOptions,
      );
    }),
    { seed: 1 },
  );
}

test('has the requested number of distinct questions', () => {
  checkAllPlans((questions, { questionCount }) =>
    expect(new Set(questions).size).toBe(questionCount),
  );
});

test('starts with an opening question and ends with a closing one', () => {
  checkAllPlans(questions => {
    expect(OPENING_QUESTION_IDS).toContain(questions[0].id);
    expect(CLOSING_QUESTION_IDS).toContain(questions.at(-1).id);
  });
});

test('grows harder between the opening and the closing question', () => {
  checkAllPlans(questions => {
    const levels = questions
      .slice(1, -1)
      .map(question => DIFFICULTIES.indexOf(question.difficulty));
    expect(levels).toEqual([...levels].sort());
  });
});

test('asks nothing that is specific to another track', () => {
  checkAllPlans((questions, { careerTrack }) => {
    const suitableTracks = [careerTrack, 'general'];
    expect(
      questions.filter(
        question => !question.careerTracks.some(track => suitableTracks.includes(track)),
      ),
    ).toEqual([]);
  });
});

test('eight questions cover all four categories', () => {
  const categories = planInterview(DEFAULT_OPTIONS, () => 0).map(question => question.category);

  expect(new Set(categories).size).toBe(4);
});

test('avoids recently answered questions', () => {
  const recentQuestionIds = new Set(
    planInterview(DEFAULT_OPTIONS, () => 0).map(question => question.id),
  );

  const questions = planInterview({ ...DEFAULT_OPTIONS, recentQuestionIds }, () => 0);

  expect(questions.filter(question => recentQuestionIds.has(question.id))).toEqual([]);
});

test.each(MOCK_INTERVIEW_LENGTHS)(
  '%d questions include a lone resume question once',
  questionCount => {
    const personalQuestions = [
      { id: 'personal_1', category: 'Personal', difficulty: 'medium', careerTracks: ['general'] },
    ];

    const questions = planInterview(
      { ...DEFAULT_OPTIONS, questionCount, personalQuestions },
      () => 0,
    );

    expect(questions.filter(question => question.category === 'Personal')).toEqual(
      personalQuestions,
    );
  },
);
