import { pickPracticeQuestion } from './questionSelection';

const questions = [
  { id: 'finance', careerTracks: ['finance'] },
  { id: 'general', careerTracks: ['general'] },
  { id: 'firstSoftware', careerTracks: ['software'] },
  { id: 'secondSoftware', careerTracks: ['software'] },
];

function pickId(answeredIds) {
  const profile = { targetRole: 'Software engineer', answeredQuestionIds: new Set(answeredIds) };
  return pickPracticeQuestion(questions, profile, () => 0).id;
}

test('prefers an unanswered question that suits the target role', () => {
  expect(pickId(['firstSoftware'])).toBe('secondSoftware');
});

test("prefers an unanswered general question once the role's questions are answered", () => {
  expect(pickId(['firstSoftware', 'secondSoftware'])).toBe('general');
});

test('repeats a question rather than asking one from another field', () => {
  expect(pickId(['firstSoftware', 'secondSoftware', 'general'])).toBe('firstSoftware');
});
