import { parseSettings } from '@/functions/settings';

import { buildProductionFunctions } from './functionsBuild/productionBuild';
import { buildSettingsSchema, readEnvironment } from './functionsBuild/settings';
import { PROJECT_ROOT } from './projectRoot';
import { runScript } from './runScript';

runScript(async () => {
  const settings = parseSettings(buildSettingsSchema, readEnvironment());
  console.log(`Built ${await buildProductionFunctions(settings, PROJECT_ROOT)}`);
});
