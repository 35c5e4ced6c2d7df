import { DAY_MS, SIGN_IN_CODE_LIFETIME_MS } from '@/domain/limits';
import { countOutcomes, getOutcome, repeatAction, setUpBackend } from '@/tests/support/backend';

import { RATE_LIMITS } from '../rateLimits/rateLimits';
import { MAX_TRIES_PER_CODE } from './verifyCode';

const backend = setUpBackend();
const EMAIL = 'alice@rehearsa.test';

function callSignedOut(functionName, data, forwardedFor = '192.0.2.1') {
  return backend.functions[functionName].run({ data, rawRequest: { get: () => forwardedFor } });
}

/** Resolves to the code in the message. */
async function requestCode(email = EMAIL, forwardedFor = undefined) {
  await callSignedOut('requestCode', { email }, forwardedFor);
  return backend.mailer.sendMail.mock.lastCall[0].text.match(/\b\d{6}\b/)[0];
}

const verifyCode = (code, newPassword) =>
  callSignedOut('verifyCode', { email: EMAIL, code, newPassword });
const getWrongCode = code => (code === '000000' ? '111111' : '000000');

/** Signs in to this test's project through the Auth emulator, and resolves to the ID token's claims. */
async function signIn(method, credentials) {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const response = await fetch(`${origin}/identitytoolkit.googleapis.com/v1/accounts:${method}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ ...credentials, targetProjectId: backend.projectId }),
  });
  const { idToken, error } = await response.json();
  if (error) {
    throw new Error(error.message);
  }
  return backend.auth.verifyIdToken(idToken);
}

const signInWithPassword = password => signIn('signInWithPassword', { email: EMAIL, password });

async function signInWithCode(newPassword) {
  return signIn('signInWithCustomToken', await verifyCode(await requestCode(), newPassword));
}

describe('requestCode', () => {
  it('normalizes the address', async () => {
    const code = await requestCode('  Alice@Rehearsa.TEST ');
    expect(backend.mailer.sendMail).toHaveBeenCalledWith(expect.objectContaining({ to: EMAIL }));
    expect(await getOutcome(verifyCode(code))).toBe('ok');
  });

  it.each(['alice', `${EMAIL}\r\nBcc: bob@rehearsa.test`, `${EMAIL},bob@rehearsa.test`])(
    'sends nothing to %j',
    async email => {
      expect(await getOutcome(requestCode(email))).toBe('invalidArgument');
      expect(backend.mailer.sendMail).not.toHaveBeenCalled();
    },
  );

  it('stores no code, e-mail address or IP address', async () => {
    const code = await requestCode();
    const storedText = JSON.stringify(await backend.dumpDocuments());
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|alice|192\\.0`));
  });

  it('limits the codes for one address', async () => {
    await repeatAction(RATE_LIMITS.codesPerEmail.maxCount, () => requestCode());
    expect(await getOutcome(requestCode(EMAIL, '192.0.2.2'))).toBe('rateLimited');
    expect(await getOutcome(requestCode('bob@rehearsa.test'))).toBe('ok');
  });

  it('limits the codes from one IP address, whatever the client adds to X-Forwarded-For', async () => {
    jest.replaceProperty(RATE_LIMITS.codesPerIpAddress, 'maxCount', 3);
    await repeatAction(3, index => requestCode(`user${index}@rehearsa.test`));
    expect(await getOutcome(requestCode(EMAIL, '192.0.2.2, 192.0.2.1'))).toBe('rateLimited');
    expect(await getOutcome(requestCode(EMAIL, '192.0.2.2'))).toBe('ok');
  });

  describe('with an unavailable SMTP server', () => {
    function requestDuringOutage() {
      backend.mailer.sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
      return getOutcome(requestCode());
    }

    it('fails and keeps the previous code valid', async () => {
      const code = await requestCode();
      expect(await requestDuringOutage()).toBe('unavailable');
      expect(await getOutcome(verifyCode(code))).toBe('ok');
    });

    it('does not count the request against the address', async () => {
      await repeatAction(RATE_LIMITS.codesPerEmail.maxCount, requestDuringOutage);
      expect(await getOutcome(requestCode())).toBe('ok');
    });
  });
});

describe('a code', () => {
  it('works once, also under concurrent calls', async () => {
    const code = await requestCode();
    expect(await countOutcomes([verifyCode(code), verifyCode(code)])).toEqual({
      ok: 1,
      codeExpired: 1,
    });
  });

  it.each([
    ['ok', SIGN_IN_CODE_LIFETIME_MS - 1],
    ['codeExpired', SIGN_IN_CODE_LIFETIME_MS],
  ])('gives %s after %i ms', async (expectedOutcome, elapsedMs) => {
    const code = await requestCode();
    backend.clock.advance(elapsedMs);
    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  it('does not work for another address', async () => {
    expect(await getOutcome(verifyCode(await requestCode('bob@rehearsa.test')))).toBe(
      'codeExpired',
    );
  });

  it('works on the last allowed try', async () => {
    const code = await requestCode();
    await repeatAction(MAX_TRIES_PER_CODE - 1, () => getOutcome(verifyCode(getWrongCode(code))));
    expect(await getOutcome(verifyCode(code))).toBe('ok');
  });

  it('stops working after five wrong tries, also concurrent ones', async () => {
    const code = await requestCode();
    const tries = Array.from({ length: MAX_TRIES_PER_CODE }, () => verifyCode(getWrongCode(code)));
    expect(await countOutcomes(tries)).toEqual({ codeIncorrect: 4, codeTriesExceeded: 1 });
    expect(await getOutcome(verifyCode(code))).toBe('codeTriesExceeded');
  });

  it('is refused for a day after ten wrong tries at the address', async () => {
    await repeatAction(2, async () => {
      const wrongCode = getWrongCode(await requestCode());
      await repeatAction(MAX_TRIES_PER_CODE, () => getOutcome(verifyCode(wrongCode)));
    });
    expect(await getOutcome(verifyCode(await requestCode()))).toBe('dailyTriesExceeded');
    backend.clock.advance(DAY_MS);
    expect(await getOutcome(verifyCode(await requestCode()))).toBe('ok');
  });

  it('stays valid when the new password is too short', async () => {
    const code = await requestCode();
    expect(await getOutcome(verifyCode(code, 'short'))).toBe('invalidArgument');
    expect(await getOutcome(verifyCode(code))).toBe('ok');
  });
});

describe('verifyCode', () => {
  it('creates an account whose ID token has email_verified', async () => {
    expect(await signInWithCode()).toMatchObject({ email: EMAIL, email_verified: true });
  });

  it("keeps a returning user's account and password", async () => {
    const { uid } = await signInWithCode('first password');
    expect(await signInWithCode()).toMatchObject({ uid });
    expect(await signInWithPassword('first password')).toMatchObject({ uid, email_verified: true });
  });

  it('resets the password', async () => {
    const { uid } = await signInWithCode('first password');
    await signInWithCode('second password');
    await expect(signInWithPassword('first password')).rejects.toThrow('INVALID_PASSWORD');
    expect(await signInWithPassword('second password')).toMatchObject({ uid });
  });

  it('does not change the password with a wrong code', async () => {
    await signInWithCode('first password');
    await getOutcome(verifyCode(getWrongCode(await requestCode()), 'second password'));
    await expect(signInWithPassword('second password')).rejects.toThrow('INVALID_PASSWORD');
  });

  it('replaces an account that was registered without a code', async () => {
    const { uid } = await backend.auth.createUser({ email: EMAIL, password: 'other password' });
    expect((await signInWithCode()).uid).not.toBe(uid);
    await expect(signInWithPassword('other password')).rejects.toThrow('INVALID_PASSWORD');
  });

  it('replaces an account whose deletion was interrupted', async () => {
    const { uid } = await signInWithCode();
    jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('ECONNRESET'));
    await getOutcome(backend.callAs(uid, 'deleteAccount'));
    expect((await signInWithCode()).uid).not.toBe(uid);
  });

  it('refuses a disabled account', async () => {
    const { uid } = await signInWithCode();
    await backend.auth.updateUser(uid, { disabled: true });
    expect(await getOutcome(verifyCode(await requestCode()))).toBe('forbidden');
  });
});
