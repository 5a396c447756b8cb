import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '@third-exit/server/operator-error';
import { waitForShutdownSignal } from '@third-exit/server/shutdown-signal';

interface ExpoOptions {
  projectDirectory: URL;
  args: readonly string[];
  environment: Record<string, string>;
}

/** Runs the Expo CLI until it exits or this process receives a shutdown signal. A failure sets the exit code. */
export async function runExpo({ projectDirectory, args, environment }: ExpoOptions): Promise<void> {
  const cliPath = createRequire(projectDirectory).resolve('expo/bin/cli');
  const expoProcess = spawn(process.execPath, [cliPath, ...args], {
    cwd: fileURLToPath(projectDirectory),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
  void waitForShutdownSignal().then(() => expoProcess.kill());
  await once(expoProcess, 'exit');
  if (!expoProcess.killed) process.exitCode = expoProcess.exitCode ?? 0;
}

export async function assertMetroPortIsFree(port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch {
    throw new OperatorError(`Port ${port} is in use. Stop the process that uses it, or set METRO_PORT to a free port.`);
  }
  await once(server.close(), 'close');
}
