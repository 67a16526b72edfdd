import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { chromium, type BrowserContextOptions } from 'playwright-core';
import { createSession } from '../../apps/api/src/services/sessions';
import { addPreviewSupport } from '../../dev/api/previewSupport';
import { startTemporaryServer } from '../../dev/api/temporaryServer';
import { seedDemoData } from '../../dev/seed';
import { findChromium } from './chromium';
import { PREVIEW_DIRECTORY } from './directories';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };

/** Starts a seeded API, a static server for the exported preview, and Chromium. */
export async function startBrowserEnvironment() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await startTemporaryServer();
  addPreviewSupport(server.httpServer);
  await seedDemoData(server.context);
  const previewServer = express().use(express.static(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  async function openPage(url: string, options: BrowserContextOptions = {}) {
    const page = await browser.newPage({ ...PHONE_OPTIONS, baseURL: server.url, ...options });
    page.on('dialog', (dialog) => void dialog.accept());
    await page.goto(url);
    return page;
  }

  /** Opens the preview, signed in as `email` when it is given. */
  async function openApp(email?: string, options: BrowserContextOptions = {}) {
    const localStorage = [{ name: 'tiebeam.dev.serverUrl', value: server.url }];
    if (email) {
      const { token, userId } = await createSession(server.context.pool, email, server.clock.getDate());
      localStorage.push(
        { name: 'tiebeam.dev.token', value: token },
        { name: 'tiebeam:v1:signedInUserId', value: userId },
      );
    }
    return openPage(previewUrl, {
      ...options,
      storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    });
  }

  async function closePages() {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }

  async function stopEnvironment() {
    await browser.close();
    previewServer.close();
    await server.stop();
  }

  return { server, openPage, openApp, closePages, stopEnvironment };
}
