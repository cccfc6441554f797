import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  checkAutolinking,
  checkDuplicateModules,
  runCodegen,
} from './bundle/nativeModules';
import { type Platform, PLATFORMS } from './bundle/platforms';
import {
  buildBundle,
  checkBundledModules,
  compileBytecode,
} from './bundle/releaseBundle';

const MAX_BYTECODE_MEGABYTES = 5.5;
const BYTES_PER_MEGABYTE = 1_000_000;

function bundlePlatform(platform: Platform): void {
  const outputDirectory = path.resolve('build', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  console.log(`${platform}: checking autolinking and codegen`);
  checkAutolinking(platform);
  checkDuplicateModules(platform);
  runCodegen(platform, outputDirectory);

  console.log(`${platform}: bundling`);
  const { bundlePath, sourceMapPath } = buildBundle(platform, outputDirectory);
  checkBundledModules(sourceMapPath);

  const bytecodePath = compileBytecode(bundlePath);
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `${bytecodePath} exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB.`,
    );
  }
}

try {
  PLATFORMS.forEach(bundlePlatform);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
