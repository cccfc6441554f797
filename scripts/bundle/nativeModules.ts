import { readdirSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import { runNodeModule } from './commands';
import type { Platform } from './platforms';

const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/** Checks that each dependency with native code is linked on exactly the platforms that use it. */
export function checkAutolinking(platform: Platform): void {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    isNativeLibrary,
  );

  for (const packageName of nativePackages) {
    const isLinked = linkedPackages.includes(packageName);
    const isExpected =
      platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(packageName);
    if (isExpected && !isLinked) {
      throw new Error(`${packageName} is not autolinked on ${platform}.`);
    }
    if (isLinked && !isExpected) {
      throw new Error(`${packageName} must not be autolinked on ${platform}.`);
    }
  }
}

/** A native build links one version of a module, while Metro bundles every installed version. */
export function checkDuplicateModules(platform: Platform): void {
  const { duplicates } = runAutolinking<{ duplicates: { name: string }[] }>(
    'verify',
    platform,
  );
  if (duplicates.length > 0) {
    const packageNames = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`Native modules are installed twice: ${packageNames}.`);
  }
}

/** Throws if React Native cannot generate native code from a library's specs. */
export function runCodegen(platform: Platform, outputDirectory: string): void {
  runNodeModule('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
}

function isNativeLibrary(packageName: string): boolean {
  const hasNativeCode = readdirSync(
    path.join('node_modules', packageName),
  ).some(
    fileName =>
      fileName.endsWith('.podspec') || fileName === 'expo-module.config.json',
  );
  return hasNativeCode && packageName !== 'react-native';
}

function listLinkedPackages(platform: Platform): string[] {
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, unknown>;
  }>('react-native-config', platform);
  const { modules: expoModules } = runAutolinking<{
    modules: { packageName: string }[];
  }>('resolve', platform);

  return [
    ...Object.keys(dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ];
}

function runAutolinking<Output>(
  subcommand: string,
  platform: Platform,
): Output {
  return JSON.parse(
    runNodeModule('expo/bin/autolinking', [
      subcommand,
      '--json',
      `--platform=${platform}`,
    ]),
  );
}
