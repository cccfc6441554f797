import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runNodeModule } from './commands';
import type { Platform } from './platforms';

const BUNDLER_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // These bundles are only checked. Gradle and Xcode build the ones that ship.
  EXPO_PUBLIC_API_URL: 'https://api.potli.invalid',
};

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const ENTRY_FILE = 'index.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

interface BundlePaths {
  bundlePath: string;
  sourceMapPath: string;
}

/** Runs the bundler command that the Gradle and Xcode projects run for a release. */
export function buildBundle(
  platform: Platform,
  outputDirectory: string,
): BundlePaths {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runNodeModule(
    'expo/bin/cli',
    [
      'export:embed',
      `--platform=${platform}`,
      `--entry-file=${ENTRY_FILE}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    BUNDLER_ENVIRONMENT,
  );
  return { bundlePath, sourceMapPath };
}

export function checkBundledModules(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  // With another path format, FORBIDDEN_SOURCE_PATTERN would silently match nothing.
  if (!sources.includes(`/${ENTRY_FILE}`)) {
    throw new Error(
      `${sourceMapPath} does not list /${ENTRY_FILE}; expected paths relative to the project root.`,
    );
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development-only modules:\n${forbiddenSources.join('\n')}`,
    );
  }
}

/** Returns the path of the bytecode file. */
export function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermesc has no binary for '${process.platform}'.`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(require.resolve(hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}
