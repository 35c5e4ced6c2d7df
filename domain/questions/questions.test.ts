import { CAREER_TRACKS, DIFFICULTIES, LIBRARY_CATEGORIES, questionSchema } from '@/domain/question';
import type { Question } from '@/domain/question';
import { libraryQuestions, starterQuestions } from '@/domain/questions';

const MIN_LIBRARY_COUNT = 520;
const MIN_CATEGORY_COUNT = 120;
const MIN_TRACK_COUNT = 40;
const MIN_DIFFICULTY_SHARE = 0.2;
const MAX_TEXT_LENGTH = 260;
const MIN_KEY_POINT_WORDS = 5;
const MAX_KEY_POINT_WORDS = 14;
/** Jaccard similarity of content words at or above which two texts are near-duplicates. */
const NEAR_DUPLICATE_THRESHOLD = 0.5;

/** Function words and interview phrasing, which say nothing about a question's topic. */
const STOP_WORDS = new Set(
  `a about an and are as at be can could describe did do does example for from give had has have how
  i in is it me of on one or s should someone something talk tell that the them they this through
  time to us was we what when where which who why will with would you your`.split(/\s+/),
);

function extractContentWords(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return new Set(words.filter(word => !STOP_WORDS.has(word)));
}

function computeJaccardSimilarity(first: Set<string>, second: Set<string>): number {
  const intersectionSize = [...first].filter(word => second.has(word)).length;
  const unionSize = first.size + second.size - intersectionSize;
  return unionSize === 0 ? 1 : intersectionSize / unionSize;
}

function findNearDuplicatePairs(texts: string[]): string[][] {
  const entries = texts.map(text => ({ text, words: extractContentWords(text) }));
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter(
        ({ words }) => computeJaccardSimilarity(first.words, words) >= NEAR_DUPLICATE_THRESHOLD,
      )
      .map(second => [first.text, second.text]),
  );
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findQuestionIds(predicate: (question: Question) => boolean): string[] {
  return libraryQuestions.filter(predicate).map(({ id }) => id);
}

const libraryIds = libraryQuestions.map(({ id }) => id);

describe('question library', () => {
  it(`has at least ${MIN_LIBRARY_COUNT} questions`, () => {
    expect(libraryQuestions.length).toBeGreaterThanOrEqual(MIN_LIBRARY_COUNT);
  });

  it('matches the question schema with no unknown fields', () => {
    const strictSchema = questionSchema.strict();
    expect(findQuestionIds(question => !strictSchema.safeParse(question).success)).toEqual([]);
  });

  it('contains no personal questions', () => {
    expect(
      findQuestionIds(
        ({ category, ownerId, sourceResumeId }) =>
          category === 'Personal' || ownerId !== null || sourceResumeId !== null,
      ),
    ).toEqual([]);
  });

  it('has unique ids', () => {
    expect(findDuplicates(libraryIds)).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(libraryIds.filter(id => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('lists a career track at most once per question', () => {
    expect(findQuestionIds(({ careerTracks }) => findDuplicates(careerTracks).length > 0)).toEqual(
      [],
    );
  });

  it.each([
    'walk-through-resume',
    'career-path-so-far',
    'questions-for-us',
    'anything-else-to-add',
  ])('includes the mock interview opener or closer %s', id => {
    expect(libraryIds).toContain(id);
  });
});

describe('question texts', () => {
  it(`have at most ${MAX_TEXT_LENGTH} characters`, () => {
    expect(findQuestionIds(({ text }) => text.length > MAX_TEXT_LENGTH)).toEqual([]);
  });

  it('contain no digits or symbols that text-to-speech could misread', () => {
    expect(findQuestionIds(({ text }) => /[^A-Za-z .,:?'-]/.test(text))).toEqual([]);
  });

  it('contain no near-duplicates', () => {
    expect(findNearDuplicatePairs(libraryQuestions.map(({ text }) => text))).toEqual([]);
  });
});

describe('findNearDuplicatePairs', () => {
  it('detects a template with a substituted noun', () => {
    const texts = [
      'Tell me about a time you handled a difficult customer.',
      'Describe a time you handled a difficult colleague.',
    ];
    expect(findNearDuplicatePairs(texts)).toEqual([texts]);
  });
});

describe('key points', () => {
  const allKeyPoints = libraryQuestions.flatMap(({ keyPoints }) => keyPoints);

  it(`have ${MIN_KEY_POINT_WORDS} to ${MAX_KEY_POINT_WORDS} words`, () => {
    const invalidKeyPoints = allKeyPoints.filter(keyPoint => {
      const wordCount = keyPoint.split(' ').length;
      return wordCount < MIN_KEY_POINT_WORDS || wordCount > MAX_KEY_POINT_WORDS;
    });
    expect(invalidKeyPoints).toEqual([]);
  });

  it('are capitalised phrases with no full stop', () => {
    expect(allKeyPoints.filter(keyPoint => !/^[A-Z][^.]*$/.test(keyPoint))).toEqual([]);
  });

  it('each belong to one question', () => {
    expect(findDuplicates(allKeyPoints)).toEqual([]);
  });

  it('form no near-duplicate sets across questions', () => {
    const joinedKeyPoints = libraryQuestions.map(({ keyPoints }) => keyPoints.join('; '));
    expect(findNearDuplicatePairs(joinedKeyPoints)).toEqual([]);
  });
});

describe.each(LIBRARY_CATEGORIES)('category %s', category => {
  const questions = libraryQuestions.filter(question => question.category === category);

  it(`has at least ${MIN_CATEGORY_COUNT} questions`, () => {
    expect(questions.length).toBeGreaterThanOrEqual(MIN_CATEGORY_COUNT);
  });

  it.each(DIFFICULTIES)(
    `has a share of %s questions of at least ${MIN_DIFFICULTY_SHARE}`,
    difficulty => {
      const matchCount = questions.filter(question => question.difficulty === difficulty).length;
      expect(matchCount / questions.length).toBeGreaterThanOrEqual(MIN_DIFFICULTY_SHARE);
    },
  );
});

describe.each(CAREER_TRACKS)('career track %s', track => {
  const questions = libraryQuestions.filter(({ careerTracks }) => careerTracks.includes(track));

  it(`has at least ${MIN_TRACK_COUNT} questions`, () => {
    expect(questions.length).toBeGreaterThanOrEqual(MIN_TRACK_COUNT);
  });

  it('covers every difficulty', () => {
    expect(new Set(questions.map(({ difficulty }) => difficulty))).toEqual(new Set(DIFFICULTIES));
  });

  it('covers every category', () => {
    expect(new Set(questions.map(({ category }) => category))).toEqual(new Set(LIBRARY_CATEGORIES));
  });
});

describe('starter set', () => {
  const starterIds = starterQuestions.map(({ id }) => id);

  it('has ten questions', () => {
    expect(starterIds).toHaveLength(10);
  });

  it('starts with tell-me-about-yourself', () => {
    expect(starterIds[0]).toBe('tell-me-about-yourself');
  });

  it.each([
    'demonstrated-leadership',
    'team-challenge',
    'greatest-weakness',
    'why-hire-you',
    'why-this-role',
    'greatest-strength',
    'five-year-goals',
  ])('includes %s', id => {
    expect(starterIds).toContain(id);
  });

  it('includes a Situational question', () => {
    expect(starterQuestions.map(({ category }) => category)).toContain('Situational');
  });

  it('is a subset of the library', () => {
    expect(libraryIds).toEqual(expect.arrayContaining(starterIds));
  });
});
