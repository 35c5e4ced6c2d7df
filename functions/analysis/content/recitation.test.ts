import { flagRecitedWords } from './recitation';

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
