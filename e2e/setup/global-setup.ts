import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevServer } from '@third-exit/dev/server/start-dev-server';
import { startHttpServer } from '@third-exit/server/http/http-server';
import { runEntryPoint } from '@third-exit/server/operator-error';
import type { SmsMessage } from '@third-exit/server/sms/sms-sender';
import { createEmptyDatabase } from '@third-exit/server/test/support/test-database';
import express from 'express';
import type { TestProject } from 'vitest/node';
import { exportApp } from './export-app';
import { findChromium } from './find-chromium';

declare module 'vitest' {
  interface ProvidedContext {
    chromiumPath: string;
    mapDataDirectory: string;
    apiUrl: string;
    /** Serves the dev entry, and at /sms-messages every message that the server has sent. */
    appUrl: string;
  }
}

const closeActions: (() => Promise<void>)[] = [];

export function setup(project: TestProject): Promise<void> {
  return runEntryPoint(async () => {
    try {
      await startServices(project);
    } catch (error) {
      await teardown();
      throw error;
    }
  });
}

export async function teardown(): Promise<void> {
  for (const closeResource of closeActions.splice(0).reverse()) await closeResource();
}

async function startServices(project: TestProject): Promise<void> {
  project.provide('chromiumPath', findChromium());
  const database = await createEmptyDatabase();
  closeActions.push(database.drop);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-e2e-'));
  closeActions.push(() => rm(temporaryDirectory, { recursive: true }));

  const appDirectory = path.join(temporaryDirectory, 'app');
  await exportApp(appDirectory);

  const smsMessages: SmsMessage[] = [];
  const mapDataDirectory = path.join(temporaryDirectory, 'map');
  const apiServer = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    mapDataDirectory,
    smsSender: { sendMessage: async (message) => void smsMessages.push(message) },
  });
  closeActions.push(apiServer.close);

  const app = express()
    .use(express.static(appDirectory))
    .get('/favicon.ico', (_request, response) => response.sendStatus(204))
    .get('/sms-messages', (_request, response) => response.json(smsMessages));
  const appServer = await startHttpServer(app, 0);
  closeActions.push(appServer.close);

  project.provide('mapDataDirectory', mapDataDirectory);
  project.provide('apiUrl', apiServer.url);
  project.provide('appUrl', `http://localhost:${appServer.port}`);
}
