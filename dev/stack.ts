import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const POLL_INTERVAL_MS = 300;
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

export interface StackOptions {
  apiPort: number;
  metroPort: number;
  environment?: NodeJS.ProcessEnv;
  shouldReloadApi?: boolean;
  outputStream?: Writable;
}

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  /** Resolves when every process has ended. One that ends stops the others. */
  finished: Promise<void>;
  stop(): Promise<void>;
}

/** Binds `port` (0 for any) to prove that it is free, and returns its number. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it and try again.`,
    );
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Runs `python -m dev COMMAND`, which prints its own errors. Returns whether it succeeded. */
export function runServerCommand(
  command: string,
  environment: NodeJS.ProcessEnv = {},
): boolean {
  if (!existsSync(PYTHON)) {
    throw new Error(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  };
  return (
    spawnSync(PYTHON, ['-m', 'dev', command], { ...options, stdio: 'inherit' })
      .status === 0
  );
}

async function waitForResponse(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  while (!(await fetch(url, { signal }).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {
      throw new Error(`${url} did not start. See the processes' output.`);
    });
  }
}

/** Starts the API, Celery and Metro on a prepared database, and resolves once they answer. */
export async function startStack({
  apiPort,
  metroPort,
  environment,
  shouldReloadApi,
  outputStream,
}: StackOptions): Promise<Stack> {
  const apiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${metroPort}/preview`;
  const env = { PUBLIC_URL: apiUrl, ...environment };
  // With `exec`, signals reach the process itself rather than a shell around it.
  const python = 'exec .venv/bin/python -m';
  const celery = `${python} celery --quiet -A dev.worker`;
  // A prefork worker can hang when it is signalled together with its children.
  const worker = `${celery} worker --pool threads --concurrency 4`;
  const scheduleFile = path.join(tmpdir(), `sunisle-beat-${apiPort}`);
  const serverCommands = {
    api: `${python} uvicorn --factory dev.main:create_app --port ${apiPort}${shouldReloadApi ? ' --reload --reload-dir sunisle --reload-dir dev' : ''}`,
    warnings: `${worker} --queues warnings --hostname warnings@%h`,
    worker: `${worker} --queues default --hostname default@%h`,
    beat: `${celery} beat --schedule "${scheduleFile}"`,
  };
  const metroCommand = `exec node_modules/.bin/react-native start --config dev/metro.config.js --port ${metroPort} --no-interactive`;
  const { commands, result } = concurrently(
    [
      ...Object.entries(serverCommands).map(([name, command]) => ({
        name,
        command,
        cwd: SERVER_DIRECTORY,
        env,
      })),
      { name: 'metro', command: metroCommand, cwd: ROOT_DIRECTORY, env },
    ],
    {
      prefix: 'name',
      prefixColors: ['auto'],
      killOthersOn: ['success', 'failure'],
      killTimeout: SHUTDOWN_TIMEOUT_MS,
      outputStream,
    },
  );

  const startup = new AbortController();
  const startupTimer = setTimeout(() => startup.abort(), STARTUP_TIMEOUT_MS);
  const finished = Promise.allSettled([result]).then(() => startup.abort());
  async function stop(): Promise<void> {
    commands.forEach((command) => command.kill());
    await finished;
  }
  try {
    await Promise.all(
      [`${apiUrl}/healthz`, previewUrl].map((url) =>
        waitForResponse(url, startup.signal),
      ),
    );
  } catch (error) {
    await stop();
    throw error;
  } finally {
    clearTimeout(startupTimer);
  }
  return { apiUrl, previewUrl, finished, stop };
}

/** Runs a script's `main`: its result is the exit code, and an error is one line. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => process.exit(exitCode),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
