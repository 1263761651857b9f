import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runScript } from '../dev/stack';
import { runWithStack } from './support/temporaryStack';

const FLOW_DIRECTORY = path.join(__dirname, 'flows');

/** Usage: npm run test:e2e -- [FILE_NAME_PART...] */
runScript(() =>
  runWithStack(async () => {
    const filters = process.argv.slice(2);
    const flowFiles = readdirSync(FLOW_DIRECTORY)
      .filter((file) => file.endsWith('.test.ts'))
      .filter(
        (file) =>
          filters.length === 0 ||
          filters.some((filter) => file.includes(filter)),
      )
      .map((file) => path.join(FLOW_DIRECTORY, file));
    if (flowFiles.length === 0) {
      throw new Error(`No file in e2e/flows matches: ${filters.join(', ')}`);
    }
    // One file at a time, because flows issue warnings and publish content on the same server.
    const testArguments = [
      '--import',
      'tsx',
      '--test',
      '--test-concurrency=1',
      '--test-reporter=spec',
    ];
    const [exitCode] = await once(
      spawn(process.execPath, [...testArguments, ...flowFiles], {
        stdio: 'inherit',
      }),
      'exit',
    );
    return exitCode ?? 1;
  }),
);
