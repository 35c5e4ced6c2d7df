import { getContentStems, splitWords } from './words';

test('splitWords drops case and punctuation and keeps contractions', () => {
  expect(splitWords('I’d re-run it, twice!')).toEqual(["i'd", 're', 'run', 'it', 'twice']);
});

test('getContentStems drops stop words and inflections', () => {
  expect(getContentStems(splitWords("i'm leading the teams"))).toEqual(['lead', 'team']);
});

test('British and American spellings have the same stems', () => {
  expect(getContentStems(['organised', 'prioritising', 'analyse'])).toEqual(
    getContentStems(['organized', 'prioritizing', 'analyze']),
  );
});
