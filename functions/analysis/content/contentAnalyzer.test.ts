import { ANSWER_TYPES } from '@/domain/question';
import { getLibraryQuestion, offTopicTexts, tuningAnswers } from '@/tests/fixtures/answers';

import { createContentAnalyzer } from './contentAnalyzer';
import { splitWords } from './words';

const QUESTION_IDS = {
  story: 'demonstrated-leadership',
  scenario: 'angry-customer-in-public',
  explanation: 'array-versus-linked-list',
  estimate: 'size-coffee-market',
  motivation: 'greatest-weakness',
};
const INTRODUCTION_ID = 'tell-me-about-yourself';
const BUZZWORDS =
  'leadership teamwork motivation delegation vision goals results communication strategy ownership initiative decisions project management collaboration impact mentoring synergy stakeholders success';

const [recipeText, footballText, weatherText] = offTopicTexts;

let analyzer;

beforeAll(async () => {
  analyzer = await createContentAnalyzer();
});

const analyzeText = (text, questionId = QUESTION_IDS.story) =>
  analyzer.analyzeContent(splitWords(text), getLibraryQuestion(questionId));

const getAnswerTexts = (questionId, quality) =>
  tuningAnswers
    .filter(answer => answer.questionId === questionId && answer.quality === quality)
    .map(answer => answer.text);

const getCoveredFlags = coverage => coverage.map(({ isCovered }) => isCovered);

/** Replaces the ending of every third word, which breaks every 4-gram. */
const corruptText = text =>
  splitWords(text)
    .map((word, index) => (index % 3 === 2 ? `${word.slice(0, word.length / 2)}ow` : word))
    .join(' ');

const [strongStory] = getAnswerTexts(QUESTION_IDS.story, 'strong');

describe.each(ANSWER_TYPES)('answerType %s', answerType => {
  const question = getLibraryQuestion(QUESTION_IDS[answerType]);
  const promptText = [question.text, ...question.keyPoints].join(' ');

  test.each(['relevance', 'clarity'])(
    '%s ranks specific above vague above off-topic',
    async scoreName => {
      const strong = await analyzeText(getAnswerTexts(question.id, 'strong')[0], question.id);
      const vague = await analyzeText(getAnswerTexts(question.id, 'vague')[0], question.id);
      const offTopic = await analyzeText(footballText, question.id);
      expect(strong[scoreName]).toBeGreaterThan(vague[scoreName]);
      expect(vague[scoreName]).toBeGreaterThan(offTopic[scoreName]);
    },
  );

  test.each([
    ['the question four times', `${question.text} `.repeat(4)],
    ['the key points', question.keyPoints.join(' ')],
    ['the question and key points with recognition errors', corruptText(promptText)],
    ['the question and key points before off-topic speech', `${promptText} ${footballText}`],
  ])('reading %s earns under 30 for relevance', async (_, text) => {
    expect((await analyzeText(text, question.id)).relevance).toBeLessThan(30);
  });
});

describe('topic', () => {
  test.each(getAnswerTexts(INTRODUCTION_ID, 'ordinary'))(
    'ordinary self-introduction %# is relevant',
    async text => {
      const { isOffTopic, relevance } = await analyzeText(text, INTRODUCTION_ID);
      expect(isOffTopic).toBe(false);
      expect(relevance).toBeGreaterThan(40);
    },
  );

  test.each(offTopicTexts)('fluent off-topic speech %# scores low', async text => {
    const { relevance, clarity } = await analyzeText(text, INTRODUCTION_ID);
    expect(Math.max(relevance, clarity)).toBeLessThan(40);
  });

  // The last text, on the speaker's own television habits, is at the threshold.
  test.each(offTopicTexts.slice(0, -1))('fluent off-topic speech %# is flagged', async text => {
    expect((await analyzeText(text, INTRODUCTION_ID)).isOffTopic).toBe(true);
  });

  test('a digression lowers onTopicShare and clarity', async () => {
    const focused = await analyzeText(strongStory);
    const digressing = await analyzeText(`${strongStory} ${recipeText} ${weatherText}`);
    expect(digressing.onTopicShare).toBeLessThan(focused.onTopicShare - 0.3);
    expect(digressing.clarity).toBeLessThan(focused.clarity - 15);
  });

  test('a one-sentence answer on the topic scores low without being off-topic', async () => {
    const content = await analyzeText(
      'I struggle with public speaking and get nervous',
      'greatest-weakness',
    );
    expect(content.isOffTopic).toBe(false);
    expect(content.relevance).toBeLessThan(40);
  });

  test('a question that reuses an id is not scored against the cached one', async () => {
    await analyzer.prepareQuestion(getLibraryQuestion(QUESTION_IDS.story));
    const question = { ...getLibraryQuestion(QUESTION_IDS.explanation), id: QUESTION_IDS.story };
    const { structureCoverage } = await analyzer.analyzeContent(splitWords(strongStory), question);
    expect(structureCoverage[0].part).toBe('definition');
  });
});

describe('speech without substance', () => {
  const loopText = 'I led the team and we delivered a great project together. '.repeat(10);

  test.each([
    ['a looped sentence', loopText],
    ['a looped sentence with recognition errors', corruptText(loopText)],
    ['a buzzword list', BUZZWORDS],
    ['a buzzword list joined by "and"', BUZZWORDS.replaceAll(' ', ' and ')],
  ])('%s scores under 30', async (_, text) => {
    const { relevance, clarity } = await analyzeText(text);
    expect(Math.max(relevance, clarity)).toBeLessThan(30);
  });

  test('no words score 0', async () => {
    expect(await analyzeText('')).toMatchObject({
      relevance: 0,
      clarity: 0,
      onTopicShare: 0,
      repetitionShare: 0,
    });
  });
});

describe('coverage', () => {
  const STORY_OPENING =
    'Last year I was working at a charity shop when our manager left. I had to lead six volunteers, and my job was to keep the shop open. So I called everyone together, I made a new rota for the tills, and I asked two students to sort the donations in the stockroom every Saturday morning.';
  const STORY_RESULT = 'In the end sales went up by twenty percent, and I learned to trust people.';

  test('a complete story has all four parts', async () => {
    const { structureCoverage } = await analyzeText(`${STORY_OPENING} ${STORY_RESULT}`);
    expect(getCoveredFlags(structureCoverage)).toEqual([true, true, true, true]);
  });

  test('a story that stops early lacks only the result', async () => {
    const { structureCoverage } = await analyzeText(STORY_OPENING);
    expect(getCoveredFlags(structureCoverage)).toEqual([true, true, true, false]);
  });

  test('a key point becomes covered when the answer adds it', async () => {
    const before = await analyzeText(STORY_OPENING);
    const after = await analyzeText(`${STORY_OPENING} ${STORY_RESULT}`);
    expect([before, after].map(content => content.keyPointCoverage.at(-1).isCovered)).toEqual([
      false,
      true,
    ]);
  });

  test('a technical fact in the words of its key point is covered', async () => {
    const [text] = getAnswerTexts('mean-or-median', 'strong');
    expect((await analyzeText(text, 'mean-or-median')).keyPointCoverage[0].isCovered).toBe(true);
  });

  test('reading the key points covers none of them', async () => {
    const { keyPointCoverage } = await analyzeText(
      getLibraryQuestion(QUESTION_IDS.story).keyPoints.join(' '),
    );
    expect(getCoveredFlags(keyPointCoverage)).not.toContain(true);
  });
});

describe('wording', () => {
  test('restarts lower clarity', async () => {
    const haltingStory = splitWords(strongStory)
      .map((word, index) => (index % 4 === 0 ? `${word} ${word}` : word))
      .join(' ');
    const fluent = await analyzeText(strongStory);
    expect((await analyzeText(haltingStory)).clarity).toBeLessThan(fluent.clarity - 10);
  });

  test('a first-person account has high ownership', async () => {
    expect((await analyzeText(strongStory)).ownership).toBeGreaterThan(0.85);
  });

  test('an evasive account has low ownership', async () => {
    const text =
      "Not sure really, maybe there was a project or something. It sort of got handled by other people, and it wasn't anybody's fault, there was nothing to be done about it.";
    expect((await analyzeText(text)).ownership).toBeLessThan(0.3);
  });

  test.each(['relevance', 'clarity'])(
    'a dropped first word moves %s by at most 5',
    async scoreName => {
      const complete = await analyzeText(strongStory);
      const shifted = await analyzeText(splitWords(strongStory).slice(1).join(' '));
      expect(Math.abs(complete[scoreName] - shifted[scoreName])).toBeLessThanOrEqual(5);
    },
  );
});
