import { setUpBackend } from '@/tests/support/backend';

const { requestPath } = setUpBackend();

it.each([
  'Community guidelines',
  'after 7 days',
  'reported by 3 people',
  '>support@rehearsa.test</a>',
])('the privacy page contains %j', async text => {
  expect(await requestPath('privacy', '/')).toMatchObject({
    statusCode: 200,
    body: expect.stringContaining(text),
  });
});
