import { createSearchIndex, EMPTY_QUESTION_FILTER, filterQuestions } from './questionSearch';

const index = createSearchIndex([
  {
    id: 'resume',
    text: 'Walk me through your résumé.',
    category: 'Behavioral',
    difficulty: 'easy',
    careerTracks: ['general'],
  },
  {
    id: 'memory',
    text: "What's hard about memory in C++?",
    category: 'Technical',
    difficulty: 'hard',
    careerTracks: ['software'],
  },
  {
    id: 'tradeOff',
    text: 'Explain a trade-off in valuation.',
    category: 'Technical',
    difficulty: 'easy',
    careerTracks: ['finance'],
  },
]);

function findIds(filter) {
  return filterQuestions(index, { ...EMPTY_QUESTION_FILTER, ...filter }).map(
    question => question.id,
  );
}

test.each([
  ['case', 'WALK', ['resume']],
  ['accents in the question', 'resume', ['resume']],
  ['accents in the search', 'mémory', ['memory']],
  ['word order', 'through walk', ['resume']],
  ['stray spaces', '  walk \u00a0  me ', ['resume']],
  ['the form of an apostrophe', 'what’s', ['memory']],
  ['hyphens', 'trade off', ['tradeOff']],
])('search ignores %s', (_, searchText, expectedIds) => {
  expect(findIds({ searchText })).toEqual(expectedIds);
});

test('search treats symbols as text', () => {
  expect(findIds({ searchText: 'c++' })).toEqual(['memory']);
});

test('search requires every term', () => {
  expect(findIds({ searchText: 'walk valuation' })).toEqual([]);
});

test('filters combine', () => {
  expect(findIds({ category: 'Technical', difficulty: 'easy' })).toEqual(['tradeOff']);
});

test('the career track filter keeps only questions of that track', () => {
  expect(findIds({ careerTrack: 'software' })).toEqual(['memory']);
});
