import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../projectRoot';
import { runCommand, runReactNativeScript } from './commands';

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

export interface Bundle {
  filePath: string;
  code: string;
  /** Relative to the project root, with forward slashes. */
  sourcePaths: string[];
}

/** Bundles index.js as Gradle and Xcode do for Hermes: not minified, and with an empty cache. */
export function buildBundle(platform: string, outputDirectory: string): Bundle {
  const filePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${filePath}.map`;
  runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return {
    filePath,
    code: readFileSync(filePath, 'utf8'),
    sourcePaths: sources.map(source => path.relative(PROJECT_ROOT, source).replaceAll('\\', '/')),
  };
}

/** Compiles `bundle` with Hermes and returns the size of the bytecode in bytes. */
export function compileBundle({ filePath }: Bundle): number {
  const bytecodePath = `${filePath}.hbc`;
  const compilerPath = path.join(
    PROJECT_ROOT,
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
  );
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, filePath]);
  return statSync(bytecodePath).size;
}
