import { movePortfolioItem } from './portfolio';

test.each([
  ['b', -1, ['b', 'a', 'c']],
  ['b', 1, ['a', 'c', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
  ['removed', 1, ['a', 'b', 'c']],
])('moving %s by %d gives %j', (attemptId, offset, expectedIds) => {
  expect(movePortfolioItem(['a', 'b', 'c'], attemptId, offset)).toEqual(expectedIds);
});
