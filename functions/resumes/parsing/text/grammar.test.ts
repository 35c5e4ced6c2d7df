import { formatJobTitle, formatOrganization } from './grammar';

it.each([
  'an Analyst',
  'a Buyer',
  'an HR Manager',
  'a UX Designer',
  'a University Lecturer',
  'an Usher',
  'an 8th Grade Teacher',
  'Head of Sales',
])('chooses the article in "%s"', expectedPhrase => {
  expect(formatJobTitle(expectedPhrase.replace(/^an? /, ''))).toBe(expectedPhrase);
});

it.each(['the University of Northmoor', 'Northmoor University', 'The Gilded Heron'])(
  'chooses the article in "at %s"',
  expectedPhrase => {
    expect(formatOrganization(expectedPhrase.replace(/^the /, ''))).toBe(expectedPhrase);
  },
);
