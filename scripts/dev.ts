// Starts the API, the job worker, a mail printer and the browser preview.
import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
const MAIL_PORT = process.env.MAIL_PORT ?? '8025';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';
const DEV_HOST = process.env.DEV_HOST;

const POETRY_RUN = 'poetry -C server run';

function isCommandSuccessful(
  command: string,
  stdio: 'ignore' | 'inherit',
): boolean {
  return spawnSync(command, { shell: true, stdio }).status === 0;
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function prepareServer(): void {
  if (
    !isCommandSuccessful(`${POETRY_RUN} python -c "import flask_sse"`, 'ignore')
  ) {
    exitWithError(
      "The server's packages are missing. Install Poetry 2, then run: poetry -C server install",
    );
  }
  if (!isCommandSuccessful(`${POETRY_RUN} python -m dev.prepare`, 'inherit')) {
    process.exit(1);
  }
}

async function isPortListening(host: string, port: string): Promise<boolean> {
  const socket = connect({ host, port: Number(port) });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(1000) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function waitForPort(port: string): Promise<void> {
  while (!(await isPortListening('127.0.0.1', port))) {
    await setTimeout(200, undefined, { ref: false });
  }
}

async function checkPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries({
    API_PORT,
    PREVIEW_PORT,
    MAIL_PORT,
  })) {
    if (await isPortListening('127.0.0.1', port)) {
      exitWithError(
        `Port ${port} is in use. Stop its process, or set ${name}.`,
      );
    }
  }
}

function buildCommands(hasRedis: boolean): { name: string; command: string }[] {
  const apiHosts = new Set(['127.0.0.1', DEV_HOST ?? '127.0.0.1']);
  const bindOptions = [...apiHosts]
    .map(host => `--bind ${host}:${API_PORT}`)
    .join(' ');
  const commands = [
    {
      name: 'api',
      command: `${POETRY_RUN} gunicorn dev.wsgi:app ${bindOptions} --workers 1 --reload --graceful-timeout 1 --log-level warning`,
    },
    {
      name: 'mail',
      command: `${POETRY_RUN} python -u -m aiosmtpd --nosetuid --listen 127.0.0.1:${MAIL_PORT}`,
    },
    { name: 'app', command: 'vite --logLevel warn' },
  ];
  if (hasRedis) {
    commands.push({
      name: 'jobs',
      command: `${POETRY_RUN} celery --quiet --app dev.wsgi:celery worker --beat --schedule var/celery-schedule --concurrency 1`,
    });
  }
  return commands;
}

function printSummary(hasRedis: boolean): void {
  console.log(`
  Preview  http://localhost:${PREVIEW_PORT}
  API      http://${DEV_HOST ?? 'localhost'}:${API_PORT}
  Jobs     ${hasRedis ? 'running' : 'off, like live updates; start Redis or set REDIS_URL'}

  Parent   +91 90000 00001
  Rider    +91 90000 00002 (use a second tab)

  Sign-in codes appear here and in the preview. Ctrl-C stops everything.
`);
}

async function startDevelopment(): Promise<void> {
  await checkPortsAreFree();
  prepareServer();
  const redisUrl = new URL(REDIS_URL);
  const hasRedis = await isPortListening(
    redisUrl.hostname,
    redisUrl.port || '6379',
  );
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  // An interrupted Python process can print a traceback, which reports no fault.
  process.once('SIGINT', () => outputStream.unpipe());
  const { result } = concurrently(buildCommands(hasRedis), {
    killOthersOn: ['failure', 'success'],
    outputStream,
    prefixColors: ['auto'],
  });
  // concurrently has already printed which command failed.
  result.catch(() => process.exit(1));
  await waitForPort(API_PORT);
  await waitForPort(PREVIEW_PORT);
  printSummary(hasRedis);
}

void startDevelopment();
