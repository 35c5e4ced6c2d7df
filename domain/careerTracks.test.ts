import { inferCareerTracks } from './careerTracks';

test.each([
  ['Senior Front-end Developer', ['software']],
  ['data scientist intern', ['data', 'student']],
  ['Product Manager', ['product']],
  ['Head of Finance', ['finance', 'leadership']],
  ['Civil engineer', ['general']],
  ['Business developer', ['general']],
  [null, ['general']],
])('the role %s suggests %j', (targetRole, expectedTracks) => {
  expect(inferCareerTracks(targetRole)).toEqual(expectedTracks);
});
