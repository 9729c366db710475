import { loadDevEnvironment } from './environment';
import { requireFreePort } from './prerequisites';
import { createExpoCommand, runProcesses } from './processes';

async function startDemo(): Promise<void> {
  const port = loadDevEnvironment().PREVIEW_PORT;
  await requireFreePort('PREVIEW_PORT', port);
  console.log(
    `\n  Demo  http://localhost:${port}\n  Sign in with any address and the code 012345.\n`,
  );
  runProcesses([createExpoCommand({ port, apiUrl: '', isLan: false })]);
}

void startDemo();
