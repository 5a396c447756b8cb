import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** Its gateway address is in a reserved domain, so a process that has these settings must not be asked for a code. */
const DEFAULT_ENVIRONMENT = {
  PORT: '0',
  AUTH_SECRET: 'a'.repeat(32),
  SMS_GATEWAY_URL: 'https://gateway.invalid',
  SMS_GATEWAY_TOKEN: 'unused',
};

type Environment = Record<string, string>;

/** Runs a file of server/src to completion. */
export async function runServerScript(sourcePath: string, environment: Environment, args: string[] = []) {
  const child = spawnScript(sourcePath, environment, args);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts the production entry point as `npm start` does, and resolves once it listens. */
export async function startServerProcess(environment: Environment) {
  const child = spawnScript('main.ts', environment, []);
  child.stderr.pipe(process.stderr);
  const exit = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port === undefined) continue;
    // Leaving the loop pauses the stream, and a full pipe would block the server's logger.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      pid: child.pid!,
      /** Sends the signal, and resolves with the exit code. */
      async stop(signal: NodeJS.Signals): Promise<number | null> {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  }
  throw new Error('The server process exited before it listened');
}

function spawnScript(sourcePath: string, environment: Environment, args: string[]) {
  const scriptPath = fileURLToPath(new URL(`../../src/${sourcePath}`, import.meta.url));
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
  });
}
