import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { createTemporaryDirectory, stopServices } from '@/dev/stack/lifecycle';
import { getPackageBinaryPath } from '@/dev/stack/serverProcess';
import { callableRequestSchemas } from '@/domain/callables';

import { PROJECT_ROOT } from '../projectRoot';
import { deployBackend } from './deployBackend';
import { deploySettingsSchema } from './settings';

const SECRET = 'a-secret-of-at-least-32-characters';

/** Logs its arguments, prints `SECRET_VALUE` as every secret, and fails `FAILING_COMMAND`. */
const FAKE_FIREBASE_CLI = `#!/bin/sh
echo "$*" >> calls.log
[ "$1" = "$FAILING_COMMAND" ] && exit 2
[ "$1" = deploy ] || echo "$SECRET_VALUE"
`;

const directories = [];

afterAll(() => stopServices(directories));

/** An ELF header and one program header. */
function createElfFile({ machine = 62, segmentType = 1 } = {}) {
  const content = Buffer.alloc(120);
  content.write('\x7fELF\x02\x01', 'latin1');
  content.writeUInt16LE(machine, 18);
  content.writeUInt32LE(64, 32);
  content.writeUInt16LE(1, 56);
  content.writeUInt32LE(segmentType, 64);
  return content;
}

async function createProject() {
  directories.push(await createTemporaryDirectory());
  const projectDirectory = directories.at(-1).path;
  const getPath = (...segments) => path.join(projectDirectory, ...segments);
  const readText = filePath => readFileSync(getPath(filePath), 'utf8');
  mkdirSync(getPath('vosk-model/am'), { recursive: true });
  writeFileSync(getPath('vosk-model/am/final.mdl'), 'model', { mode: 0o400 });
  writeFileSync(getPath('static-tool'), createElfFile(), { mode: 0o644 });
  writeFileSync(getPath('firebase'), FAKE_FIREBASE_CLI, { mode: 0o755 });
  writeFileSync(getPath('calls.log'), '');
  const environment = {
    // The real Firebase CLI is not on this PATH.
    PATH: projectDirectory,
    SECRET_VALUE: SECRET,
    FIREBASE_PROJECT_ID: 'example-project',
    FUNCTIONS_REGION: 'europe-west2',
    S3_BUCKET_URL: 'https://media.example.test',
    S3_REGION: 'auto',
    S3_ACCESS_KEY_ID: 'key-id',
    SMTP_HOST: 'smtp.example.test',
    SMTP_PORT: '587',
    SMTP_USERNAME: 'user #1',
    SENDER_EMAIL: 'no-reply@example.test',
    SUPPORT_EMAIL: 'support@example.test',
    SPEECH_MODEL_DIRECTORY: getPath('vosk-model'),
    FFMPEG_PATH: getPath('static-tool'),
    FFPROBE_PATH: getPath('static-tool'),
  };
  return {
    getPath,
    readText,
    readCalls: () => readText('calls.log').split('\n').filter(Boolean),
    deploy: (changes = {}, extraArgs = []) =>
      deployBackend({ environment: { ...environment, ...changes }, projectDirectory, extraArgs }),
  };
}

test('.env.example lists every setting', () => {
  const example = parseEnv(readFileSync(path.join(PROJECT_ROOT, '.env.example'), 'utf8'));

  expect(Object.keys(example).sort()).toEqual(Object.keys(deploySettingsSchema.in.shape).sort());
});

describe('an invalid configuration', () => {
  let project;

  beforeEach(async () => {
    project = await createProject();
  });

  test.each([
    [
      { SMTP_HOST: '', SUPPORT_EMAIL: undefined },
      'SMTP_HOST is not set.\nSUPPORT_EMAIL is not set.',
    ],
    [{ FIREBASE_PROJECT_ID: 'demo-rehearsa' }, 'must be the id of a real Firebase project'],
    [{ FUNCTIONS_REGION: 'eu-west-2' }, 'FUNCTIONS_REGION must be a Google Cloud region'],
    [{ SPEECH_MODEL_DIRECTORY: 'model.zip' }, 'must be an unpacked Vosk model'],
    [{ FFPROBE_PATH: 'missing' }, 'FFPROBE_PATH must be the path of an existing file'],
    [{ PATH: 'missing' }, 'firebase was not found on PATH'],
    [{ SECRET_VALUE: 'short' }, 'SIGN_IN_CODE_SECRET must have at least 32 characters'],
    [{ FAILING_COMMAND: 'functions:secrets:access' }, 'functions:secrets:set S3_SECRET_ACCESS_KEY'],
  ])('%j stops before the build', async (changes, expectedMessage) => {
    await expect(project.deploy(changes)).rejects.toThrow(expectedMessage);
    expect(existsSync(project.getPath('build'))).toBe(false);
  });

  test.each([
    ['is dynamically linked', createElfFile({ segmentType: 3 })],
    ['is built for Arm', createElfFile({ machine: 183 })],
    ['is truncated', createElfFile().subarray(0, 70)],
    ['is a script', '#!/bin/sh'],
  ])('is reported when ffmpeg %s', async (_, content) => {
    writeFileSync(project.getPath('static-tool'), content);

    await expect(project.deploy()).rejects.toThrow('FFMPEG_PATH must be a statically linked');
  });
});

test('fails when the Firebase CLI fails to deploy', async () => {
  const project = await createProject();

  await expect(project.deploy({ FAILING_COMMAND: 'deploy' })).rejects.toThrow('exit code 2');
});

describe('a deployment', () => {
  let project;

  beforeAll(async () => {
    project = await createProject();
    await project.deploy({ SMTP_PASSWORD: SECRET }, ['--force']);
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), project.getPath('node_modules'));
  });

  /** Runs Node in the built directory with no setting and no secret. */
  function runNode(args, environment = {}) {
    return execFileSync(process.execPath, args, {
      cwd: project.getPath('build/functions'),
      env: { GCLOUD_PROJECT: 'demo-deployment', METADATA_SERVER_DETECTION: 'none', ...environment },
      encoding: 'utf8',
    });
  }

  test('sends rules, indexes and functions to the configured project', () => {
    expect(project.readCalls().at(-1)).toBe(
      'deploy --only firestore:rules,firestore:indexes,functions --force --project example-project',
    );
  });

  test('gives the functions their settings and no secret', () => {
    expect({ ...parseEnv(project.readText('build/functions/.env')) }).toEqual({
      FUNCTIONS_REGION: 'europe-west2',
      PORTFOLIO_BASE_URL: 'https://europe-west2-example-project.cloudfunctions.net/portfolio',
      S3_ACCESS_KEY_ID: 'key-id',
      S3_BUCKET_URL: 'https://media.example.test',
      S3_REGION: 'auto',
      SENDER_EMAIL: 'no-reply@example.test',
      SMTP_HOST: 'smtp.example.test',
      SMTP_PORT: '587',
      SMTP_USERNAME: 'user #1',
      SUPPORT_EMAIL: 'support@example.test',
    });
  });

  test.each([
    ['bin/ffmpeg', '755'],
    ['bin/ffprobe', '755'],
    ['speech-model/vosk-model/am/final.mdl', '644'],
  ])('packs %s with mode %s', (filePath, expectedMode) => {
    const { mode } = statSync(project.getPath('build/functions', filePath));

    expect(mode.toString(8).slice(-3)).toBe(expectedMode);
  });

  test("locks the backend's packages at the checkout's versions, without the app's", () => {
    const { packages } = JSON.parse(project.readText('build/functions/package-lock.json'));

    expect(packages['node_modules/vosk'].version).toBe(require('vosk/package.json').version);
    expect(packages['node_modules/react-native']).toBeUndefined();
  });

  test('declares every function with the configured region and the secrets', () => {
    runNode([getPackageBinaryPath('firebase-functions')], {
      FUNCTIONS_MANIFEST_OUTPUT_PATH: project.getPath('manifest.json'),
    });
    const { endpoints } = JSON.parse(project.readText('manifest.json'));

    for (const name of [
      ...Object.keys(callableRequestSchemas),
      'analyzeAttempt',
      'portfolio',
      'repeatPurges',
    ]) {
      expect(String(endpoints[name].region)).toBe('{{ params.FUNCTIONS_REGION }}');
      expect(endpoints[name].secretEnvironmentVariables).toHaveLength(3);
    }
  });

  test('starts a function without the analysis, resume or mail libraries', () => {
    const loadedPaths = runNode([
      '--print',
      'require("./"), Object.keys(require.cache).join("\\n")',
    ]);

    expect(loadedPaths).toContain('/firebase-functions/');
    expect(loadedPaths).not.toMatch(
      /node_modules\/(@tensorflow|@xmldom|fflate|koffi|nodemailer|piscina|saxes|unpdf|vosk|wink)/,
    );
  });
});
