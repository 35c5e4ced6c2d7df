import { findBundleErrors } from './bundleChecks';

const FIREBASE_APP_PATH = 'node_modules/@firebase/app/dist/index.cjs.js';
const BUNDLE = {
  code: 'animate.__workletHash = 123;\n'.repeat(500),
  sourcePaths: ['index.js', FIREBASE_APP_PATH, 'node_modules/@firebase/auth/dist/rn/index.js'],
};

const addSource = sourcePath => ({ ...BUNDLE, sourcePaths: [...BUNDLE.sourcePaths, sourcePath] });

test("accepts a bundle with a library's own dev directory", () => {
  expect(findBundleErrors(addSource('node_modules/library/dev/index.js'))).toEqual([]);
});

test.each(['dev/environment.ts', 'functions/index.ts', 'tests/fixtures/user.ts'])(
  'reports the module %s',
  sourcePath => {
    expect(findBundleErrors(addSource(sourcePath))).toEqual([expect.stringContaining(sourcePath)]);
  },
);

test('reports a second build of @firebase/app', () => {
  const bundle = addSource('node_modules/@firebase/app/dist/esm/index.esm.js');

  expect(findBundleErrors(bundle)).toEqual(['contains 2 builds of @firebase/app, expected 1']);
});

test('reports the browser build of @firebase/auth', () => {
  const sourcePaths = [FIREBASE_APP_PATH, 'node_modules/@firebase/auth/dist/esm/index.js'];

  expect(findBundleErrors({ ...BUNDLE, sourcePaths })).toEqual([
    'lacks the React Native build of @firebase/auth',
  ]);
});

test('reports a bundle that was built without the worklets plugin', () => {
  expect(findBundleErrors({ ...BUNDLE, code: 'if (value.__workletHash) {}' })).toEqual([
    'contains 0 worklets, expected at least 100',
  ]);
});
