import which from 'which';

export function findFirebaseCli(searchPath: string | undefined): string {
  const executablePath = which.sync('firebase', { path: searchPath, nothrow: true });
  if (!executablePath) {
    throw new Error(
      'firebase was not found on PATH. Install the Firebase CLI: npm install -g firebase-tools@14',
    );
  }
  return executablePath;
}
