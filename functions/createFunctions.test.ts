import { callableRequestSchemas } from '@/domain/callables';
import { ANALYSIS_TIMEOUT_MS, SECOND_MS } from '@/domain/limits';
import { getOutcome, setUpBackend } from '@/tests/support/backend';

import { createFunctions } from './createFunctions';

const backend = setUpBackend();
const { functions, callAs } = backend;
const AUTHENTICATED_NAMES = Object.keys(callableRequestSchemas).filter(
  name => name !== 'requestCode' && name !== 'verifyCode',
);

it('does not create the dependencies while it defines the functions', () => {
  const getDependencies = jest.fn();
  createFunctions({ getDependencies, secrets: [] });
  expect(getDependencies).not.toHaveBeenCalled();
});

it('gives every function the secrets and an instance limit', () => {
  const definitions = createFunctions({ getDependencies: jest.fn(), secrets: ['SMTP_PASSWORD'] });
  for (const definition of Object.values(definitions)) {
    expect(definition.__endpoint).toMatchObject({
      secretEnvironmentVariables: [{ key: 'SMTP_PASSWORD' }],
      maxInstances: expect.any(Number),
    });
  }
});

it('gives each analysis 4 CPUs and 4 GiB of its own, for longer than its deadline', () => {
  const endpoint = functions.analyzeAttempt.__endpoint;
  expect(endpoint).toMatchObject({ cpu: 4, availableMemoryMb: 4096, concurrency: 1 });
  expect(endpoint.timeoutSeconds * SECOND_MS).toBeGreaterThan(ANALYSIS_TIMEOUT_MS);
});

describe.each(AUTHENTICATED_NAMES)('%s', name => {
  it('rejects a signed-out caller before it reads the arguments', async () => {
    expect(await getOutcome(functions[name].run({ data: 7 }))).toBe('unauthenticated');
  });

  it('rejects a caller whose address is not verified', async () => {
    const auth = { uid: 'alice', token: { email_verified: false } };
    expect(await getOutcome(functions[name].run({ auth, data: {} }))).toBe('unauthenticated');
  });

  it('rejects malformed arguments', async () => {
    expect(await getOutcome(callAs('alice', name, 7))).toBe('invalidArgument');
  });
});

it("accepts a deleted account's unexpired token only to repeat the deletion", async () => {
  await callAs('alice', 'deleteAccount');
  for (const name of AUTHENTICATED_NAMES) {
    const expectedOutcome = name === 'deleteAccount' ? 'ok' : 'unauthenticated';
    expect(await getOutcome(callAs('alice', name, {}))).toBe(expectedOutcome);
  }
});
