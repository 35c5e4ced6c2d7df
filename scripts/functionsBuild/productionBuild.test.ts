import { build } from 'esbuild';

import { getBundleOptions } from './bundle';
import { writePackageManifest } from './packageFiles';
import { assertNoDevInputs } from './productionBuild';

test('rejects a bundle that contains a module from dev/', async () => {
  const { metafile } = await build({
    ...getBundleOptions('dev/functions.ts', 'build'),
    write: false,
  });

  expect(() => assertNoDevInputs(metafile)).toThrow('dev/fakes/fixedAnalyzer.ts');
});

test('rejects a package that is only a development dependency', async () => {
  await expect(writePackageManifest('build', ['zod', 'maildev'])).rejects.toThrow(
    'The functions load maildev',
  );
});
