import { assertReleaseSettings } from './settings';

const SETTINGS = {
  firebaseOptions: { apiKey: 'web-api-key', projectId: 'rehearsa-live' },
  functionsRegion: 'europe-west2',
  supportLinks: {
    privacyPolicyUrl: 'https://rehearsa.test/privacy',
    supportEmail: 'support@rehearsa.test',
  },
};

function replaceSetting(settingPath, value) {
  const [key, nestedKey] = settingPath.split('.');
  return { ...SETTINGS, [key]: nestedKey ? { ...SETTINGS[key], [nestedKey]: value } : value };
}

test('accepts complete settings', () => {
  expect(() => assertReleaseSettings(SETTINGS)).not.toThrow();
});

describe.each([
  'firebaseOptions.apiKey',
  'firebaseOptions.projectId',
  'functionsRegion',
  'supportLinks.privacyPolicyUrl',
  'supportLinks.supportEmail',
])('%s', settingPath => {
  test.each(['', undefined])('is named in the error when it is %p', value => {
    expect(() => assertReleaseSettings(replaceSetting(settingPath, value))).toThrow(
      `error: release-settings.json: ${settingPath} `,
    );
  });
});

test('rejects an emulator project', () => {
  const settings = replaceSetting('firebaseOptions.projectId', 'demo-rehearsa');

  expect(() => assertReleaseSettings(settings)).toThrow('real Firebase project');
});

test('rejects a cleartext privacy policy URL', () => {
  const settings = replaceSetting('supportLinks.privacyPolicyUrl', 'http://rehearsa.test/privacy');

  expect(() => assertReleaseSettings(settings)).toThrow('must be an HTTPS URL');
});
