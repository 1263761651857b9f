// Gradle and Xcode run this before a release build.
// Usage: node --import tsx scripts/checkReleaseConfig.ts [ENV_FILE]
import { existsSync, readFileSync } from 'node:fs';
import { findReleaseConfigErrors } from './releaseConfig';

const envFile = process.argv[2] ?? '.env.release';
const errors = existsSync(envFile)
  ? findReleaseConfigErrors(readFileSync(envFile, 'utf8'))
  : ['the file does not exist'];

for (const error of errors) {
  // Xcode lists lines that start with "error:" in its issue navigator.
  console.error(`error: ${envFile}: ${error}. See docs/phone.md.`);
  process.exitCode = 1;
}
