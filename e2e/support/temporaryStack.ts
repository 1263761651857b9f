import { createWriteStream, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { probePort, runServerCommand, startStack } from '../../dev/stack';

function createDatabaseUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///sunisle');
  url.pathname = `/sunisle_e2e_${process.pid}`;
  return url.href;
}

/**
 * Runs `task` against servers of its own, on a new database with sample data.
 * With SUNISLE_PREVIEW_URL and SUNISLE_API_URL set, it uses those servers instead.
 */
export async function runWithStack<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  if (process.env.SUNISLE_PREVIEW_URL) {
    return task();
  }
  const [apiPort, metroPort] = [await probePort(0), await probePort(0)];
  const workDirectory = path.join(tmpdir(), `sunisle-e2e-${process.pid}`);
  const logFile = `${workDirectory}.log`;
  // Empty values keep a developer's live keys, broker and data files out of the run.
  const environment = {
    DATABASE_URL: createDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${apiPort}`,
    MEDIA_DIRECTORY: workDirectory,
    CWA_API_KEY: '',
    MOENV_API_KEY: '',
    CELERY_BROKER_URL: '',
  };
  if (!runServerCommand('prepare', environment)) {
    throw new Error('The test database could not be prepared.');
  }
  try {
    console.log(`Server log: ${logFile}`);
    const stack = await startStack({
      apiPort,
      metroPort,
      environment,
      outputStream: createWriteStream(logFile),
    });
    try {
      Object.assign(process.env, {
        SUNISLE_PREVIEW_URL: stack.previewUrl,
        SUNISLE_API_URL: stack.apiUrl,
      });
      // The first bundle is slow, and must not count against a flow's timeout.
      await fetch(
        new URL(
          '/dev/index.bundle?platform=web&dev=true&lazy=false',
          stack.previewUrl,
        ),
      );
      return await task();
    } finally {
      await stack.stop();
    }
  } finally {
    runServerCommand('drop-database', environment);
  }
}
