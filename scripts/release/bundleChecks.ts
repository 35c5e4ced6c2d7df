import type { Bundle } from './bundle';

/** Without the worklets Babel plugin, bundling succeeds with fewer than 10 worklets. */
const MIN_WORKLET_COUNT = 100;

export function countWorklets(code: string): number {
  return code.match(/\.__workletHash = \d/g)?.length ?? 0;
}

/** Describes each defect that would ship development code or crash the app at startup. */
export function findBundleErrors({ code, sourcePaths }: Omit<Bundle, 'filePath'>): string[] {
  const findSources = (pattern: RegExp): string[] =>
    sourcePaths.filter(sourcePath => pattern.test(sourcePath));

  const errors = findSources(/^(dev|functions|tests)\//).map(
    sourcePath => `contains ${sourcePath}, which is not app code`,
  );

  // With two builds, Firebase services register in one and are requested from the other.
  const firebaseAppCount = findSources(/node_modules\/@firebase\/app\/dist\//).length;
  if (firebaseAppCount !== 1) {
    errors.push(`contains ${firebaseAppCount} builds of @firebase/app, expected 1`);
  }
  if (findSources(/node_modules\/@firebase\/auth\/dist\/rn\//).length === 0) {
    errors.push('lacks the React Native build of @firebase/auth');
  }

  const workletCount = countWorklets(code);
  if (workletCount < MIN_WORKLET_COUNT) {
    errors.push(`contains ${workletCount} worklets, expected at least ${MIN_WORKLET_COUNT}`);
  }
  return errors;
}
