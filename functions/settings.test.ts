import { parseSettings, runtimeSettingsSchema, secretSettingsSchema } from './settings';

const SCHEMA = runtimeSettingsSchema.extend(secretSettingsSchema.shape);

function parseSetting(name, value) {
  return parseSettings(SCHEMA.pick({ [name]: true }), { [name]: value })[name];
}

test('names every missing setting, whether it is unset or blank', () => {
  expect(() => parseSettings(secretSettingsSchema, { SMTP_PASSWORD: ' ' })).toThrow(
    'S3_SECRET_ACCESS_KEY is not set.\nSMTP_PASSWORD is not set.\nSIGN_IN_CODE_SECRET is not set.',
  );
});

test.each([
  ['S3_BUCKET_URL', 'http://media.example.test', 'must be an https:// URL'],
  ['S3_BUCKET_URL', 's3://media', 'must be an https:// URL'],
  ['S3_BUCKET_URL', 'https://example.test/media?tab=objects', 'must have no query and no fragment'],
  ['SMTP_HOST', 'smtp://mail.example.test', 'must be a host name'],
  ['SMTP_PORT', 'tls', 'must be a port number from 1 to 65535'],
  ['SMTP_PORT', '70000', 'must be a port number from 1 to 65535'],
  ['SENDER_EMAIL', 'Rehearsa <a@example.test>', 'must be an e-mail address with no display name'],
  ['SIGN_IN_CODE_SECRET', 'short', 'must have at least 32 characters'],
])('rejects %s=%s without repeating the value', (name, value, expectedReason) => {
  expect(() => parseSetting(name, value)).toThrow(new Error(`${name} ${expectedReason}.`));
});

test('removes the trailing slash of a URL', () => {
  expect(parseSetting('S3_BUCKET_URL', 'https://example.test/media/')).toBe(
    'https://example.test/media',
  );
});

test('removes the line break of a secret that was set from a file', () => {
  expect(parseSetting('SMTP_PASSWORD', 'password\n')).toBe('password');
});
