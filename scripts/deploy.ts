import { deployBackend } from './deployment/deployBackend';
import { readEnvironment } from './functionsBuild/settings';
import { PROJECT_ROOT } from './projectRoot';
import { runScript } from './runScript';

runScript(() =>
  deployBackend({
    environment: readEnvironment(),
    projectDirectory: PROJECT_ROOT,
    extraArgs: process.argv.slice(2),
  }),
);
