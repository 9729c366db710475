import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import which from 'which';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireProgram(program: string, fix: string): void {
  if (!which.sync(program, { nothrow: true })) exitWithMessage(`${program} is not on PATH. ${fix}`);
}

/** Returns the path of the Python interpreter that has the server's packages. */
export function requireServerPython(): string {
  requireProgram('poetry', 'Install Poetry 2, then run: poetry -C server install');
  const { stdout } = spawnSync('poetry', ['-C', 'server', 'env', 'info', '--executable'], {
    encoding: 'utf8',
  });
  const python = path.resolve('server', stdout.trim());
  if (spawnSync(python, ['-c', 'import django, uvicorn']).status !== 0) {
    exitWithMessage('The server’s packages are missing. Run: poetry -C server install');
  }
  return python;
}

export async function requireFreePort(variableName: string, port: string): Promise<void> {
  const server = createServer().listen(Number(port));
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop what uses it, or set ${variableName} in .env.`),
  );
  await once(server.close(), 'close');
}
