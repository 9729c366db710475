import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { loadDevEnvironment, loadTestEnvironment, PROJECT_DIRECTORY } from './environment';
import { requireFreePort, requireProgram, requireServerPython } from './prerequisites';
import { createExpoCommand, getLanAddress, runProcesses } from './processes';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const WORKER_QUEUES = 'default,publishing,transcription,rendering';

async function startDev(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      e2e: { type: 'boolean', default: false },
    },
  });
  const stack = flags.e2e ? loadTestEnvironment() : loadDevEnvironment();
  const host = flags.lan ? getLanAddress() : 'localhost';
  const apiUrl = `http://${host}:${stack.API_PORT}`;
  const env = {
    ...process.env,
    ...stack,
    PUBLIC_URL: apiUrl,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
  };

  const python = requireServerPython();
  requireProgram('ffmpeg', 'Install FFmpeg, built with libx264 and libass.');
  await requireFreePort('API_PORT', stack.API_PORT);
  await requireFreePort('PREVIEW_PORT', stack.PREVIEW_PORT);

  function runManageCommand(...args: string[]): void {
    const { status } = spawnSync(python, ['manage.py', ...args], {
      cwd: SERVER_DIRECTORY,
      env,
      stdio: 'inherit',
    });
    if (status !== 0) process.exit(1);
  }

  runManageCommand('create_database', ...(flags.reset || flags.e2e ? ['--reset'] : []));
  runManageCommand('migrate', '--verbosity', '0');
  if (!flags.e2e) runManageCommand('seed');

  console.log(`
  Preview      http://localhost:${stack.PREVIEW_PORT}
  API          ${apiUrl}
  Test logins  mara@daytake.test (subscriber), free@daytake.test (no plan), or any new address.
               The emailed code appears here, and beside the preview on a wide window.
  ${flags.lan ? `Phone        In the development build, open http://${host}:${stack.PREVIEW_PORT}\n` : ''}`);

  const createPythonCommand = (name: string, args: string) => ({
    name,
    command: `"${python}" -m ${args}`,
    cwd: SERVER_DIRECTORY,
    env,
  });
  const listenAddress = flags.lan ? '0.0.0.0' : '127.0.0.1';
  const reloadFlags = flags.e2e
    ? ''
    : '--reload --reload-dir config --reload-dir daytake --reload-dir dev';
  runProcesses([
    createPythonCommand(
      'api',
      `uvicorn config.asgi:application --host ${listenAddress} --port ${stack.API_PORT} --lifespan off --log-level warning ${reloadFlags}`,
    ),
    createPythonCommand(
      'worker',
      `celery -A config --quiet worker --pool threads --concurrency 6 --queues ${WORKER_QUEUES} --without-mingle --without-gossip`,
    ),
    createPythonCommand('beat', 'celery -A config --quiet beat --scheduler celery.beat:Scheduler'),
    createExpoCommand({ port: stack.PREVIEW_PORT, apiUrl, isLan: flags.lan }),
  ]);
}

void startDev();
