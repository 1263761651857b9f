// Runs the steps of a release build that need neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'scripts', 'server', 'test'];
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface AutolinkingConfig {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, unknown> }>
  >;
}

function runReactNative(...args: string[]): string {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

function hasNativeCode(packageName: string): boolean {
  const files = readdirSync(path.join('node_modules', packageName));
  return files.some((file) => file.endsWith('.podspec'));
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  if (!config.project[platform]) {
    throw new Error(`${platform}: the native project was not found`);
  }
  const libraries = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinked = libraries.filter(
    (name) => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinked.length > 0) {
    throw new Error(`${platform}: not autolinked: ${unlinked.join(', ')}`);
  }
  console.log(`${platform}: ${libraries.length} native libraries autolinked`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
  runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    codegenDirectory,
  );
  console.log(`${platform}: codegen succeeded`);
}

function buildBundle(platform: Platform, bundleFile: string): void {
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode leave minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${bundleFile}.map`,
    `--assets-dest=${bundleFile}-assets`,
  );
}

function checkBundleSources(platform: Platform, bundleFile: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundleFile}.map`, 'utf8'),
  );
  const files = sources.map((source) => path.relative('.', source));
  if (!files.includes('index.js')) {
    throw new Error(`${platform}: the source map does not list index.js`);
  }
  const developmentFiles = files.filter((file) =>
    DEVELOPMENT_DIRECTORIES.some((name) => file.startsWith(name + path.sep)),
  );
  if (developmentFiles.length > 0) {
    throw new Error(
      `${platform}: the release bundle contains ${developmentFiles.join(', ')}`,
    );
  }
  console.log(`${platform}: ${files.length} modules, no development code`);
}

function checkBytecode(platform: Platform, bundleFile: string): void {
  const bytecodeFile = `${bundleFile}.hbc`;
  // The flags of a Gradle release build; the source map keeps debug data out of the bytecode.
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  const { size } = statSync(bytecodeFile);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform}: bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${platform}: bytecode is ${(size / 1e6).toFixed(2)} MB`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sunisle-phone-'));
try {
  for (const platform of PLATFORMS) {
    const bundleFile = path.join(temporaryDirectory, `${platform}.bundle`);
    checkAutolinking(platform);
    checkCodegen(platform, temporaryDirectory);
    buildBundle(platform, bundleFile);
    checkBundleSources(platform, bundleFile);
    checkBytecode(platform, bundleFile);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
