import { flagRecitedWords, isWholeRecitation } from './recitation';

const PROMPT = 'How you organised people and delegated the tasks';
const READING = 'how you organized people and delegated the tasks';

function getUnrecitedText(text) {
  const words = text.split(' ');
  const flags = flagRecitedWords(words, PROMPT);
  return words.filter((_, index) => !flags[index]).join(' ');
}

test('flags a reading and none of the words around it', () => {
  expect(getUnrecitedText(`okay so ${READING} well last year`)).toBe('okay so well last year');
});

test('flags a reading in which no four consecutive words were recognized', () => {
  expect(getUnrecitedText('now you organize people in delegate did the masks')).toBe('');
});

test('flags every reading', () => {
  expect(getUnrecitedText(`${READING} once again ${READING}`)).toBe('once again');
});

test('does not flag an answer that shares only vocabulary', () => {
  const answer = 'i delegated the cooking to two people and organized the other tasks myself';
  expect(getUnrecitedText(answer)).toBe(answer);
});

describe('isWholeRecitation', () => {
  const prompt = `The team or project you led and its goal. ${PROMPT}. How you motivated the group and made decisions.`;

  test('accepts a reading with most words misrecognized', () => {
    const transcript =
      'that seem for protect new lead in his call now to organic peeping in dedicated a desk who knew moderate a grip in may divisions';
    expect(isWholeRecitation(transcript.split(' '), prompt)).toBe(true);
  });

  test('rejects an answer that follows the key points in order', () => {
    const transcript =
      'i led a team of five whose goal was a new website so i gave each person a task and kept the group motivated with a demo every friday';
    expect(isWholeRecitation(transcript.split(' '), prompt)).toBe(false);
  });

  test('rejects a transcript that is short enough to match by chance', () => {
    expect(isWholeRecitation('the team i led had a goal'.split(' '), prompt)).toBe(false);
  });
});
