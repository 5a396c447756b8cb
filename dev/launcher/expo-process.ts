import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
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
