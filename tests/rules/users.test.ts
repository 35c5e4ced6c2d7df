import { deleteField, serverTimestamp } from 'firebase/firestore';

import {
  MAX_BLOCKED_USER_COUNT,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_SPEECH_RATE,
  MAX_TARGET_ROLE_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_SPEECH_RATE,
} from '@/domain/limits';
import { displayNameSchema } from '@/domain/user';

import { buildUser } from '../support/backend/documents';
import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients, seedDocuments } = setUpRules();

function createProfile(overrides = {}, clientName = 'alice') {
  const profile = buildUser('alice', { createdAt: serverTimestamp(), ...overrides });
  return getAccess(clients[clientName].doc('users/alice').set(profile));
}

async function updateProfile(changes, clientName = 'alice') {
  await seedDocuments({ 'users/alice': buildUser('alice') });
  return getAccess(clients[clientName].doc('users/alice').update(changes));
}

const createUserIds = count =>
  Array.from({ length: count }, (_, index) => `${index}`.padEnd(28, 'u'));

describe('creating a profile', () => {
  it('is allowed to its owner', async () => {
    expect(await createProfile()).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await createProfile({}, clientName)).toBe('denied');
  });

  it('is denied with an invalid value', async () => {
    expect(await createProfile({ displayName: '' })).toBe('denied');
  });
});

describe('updating a profile', () => {
  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await updateProfile({ narrationOn: false }, clientName)).toBe('denied');
  });

  it.each([
    ['displayName', 'a'.repeat(MIN_DISPLAY_NAME_LENGTH), 'a'.repeat(MIN_DISPLAY_NAME_LENGTH - 1)],
    ['displayName', 'é'.repeat(MAX_DISPLAY_NAME_LENGTH), 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)],
    ['displayName', '李明', '   '],
    ['targetRole', 'a'.repeat(MAX_TARGET_ROLE_LENGTH), 'a'.repeat(MAX_TARGET_ROLE_LENGTH + 1)],
    ['targetRole', null, deleteField()],
    ['speechRate', MIN_SPEECH_RATE, MIN_SPEECH_RATE - 0.01],
    ['speechRate', MAX_SPEECH_RATE, MAX_SPEECH_RATE + 0.01],
    ['speechRate', 1, NaN],
    ['narrationOn', false, 'no'],
    ['hasAcceptedGuidelines', true, 1],
    [
      'blockedUserIds',
      createUserIds(MAX_BLOCKED_USER_COUNT),
      createUserIds(MAX_BLOCKED_USER_COUNT + 1),
    ],
    ['blockedUserIds', ['bob'], ['bob', 7]],
    ['blockedUserIds', [], ['users/bob']],
  ])('checks the value of %s (case %#)', async (fieldName, validValue, invalidValue) => {
    expect(await updateProfile({ [fieldName]: validValue })).toBe('allowed');
    expect(await updateProfile({ [fieldName]: invalidValue })).toBe('denied');
  });

  it.each([1, MAX_DISPLAY_NAME_LENGTH / 2, MAX_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH + 1])(
    'agrees with the form about a name of %i emoji',
    async emojiCount => {
      const displayName = '🙂'.repeat(emojiCount);
      const expectedAccess = displayNameSchema.safeParse(displayName).success
        ? 'allowed'
        : 'denied';
      expect(await updateProfile({ displayName })).toBe(expectedAccess);
    },
  );
});

it.each([
  { role: 'moderator' },
  { isPremium: true },
  { authId: 'bob' },
  { createdAt: new Date(0) },
])('a client cannot write %j to its own profile', async fields => {
  expect(await createProfile(fields)).toBe('denied');
  expect(await updateProfile(fields)).toBe('denied');
});
