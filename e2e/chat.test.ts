import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { createDirectChat, generateBodies, sendAcceptedMessage } from '../apps/api/test/support/chats';
import { waitUntil } from '../apps/api/test/support/waiting';
import { startBrowserEnvironment } from './support/environment';

const CLOSE_TARGET_CENTER = { x: 195, y: 742 };

const { server, openApp, closePages, stopEnvironment } = await startBrowserEnvironment();
afterEach(closePages);
after(stopEnvironment);

async function openChat(email: string, peerName: string) {
  const page = await openApp(email);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name: peerName }).click();
  return page;
}

async function sendText(page: Page, body: string) {
  await page.getByLabel('Message text').fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Returns the app of a chat's recipient, with that chat popped out. */
async function openChatHead() {
  const { id, sender, recipient } = await createDirectChat(server);
  await sendAcceptedMessage(sender, id);
  const page = await openChat(recipient.email, 'Sender');
  await page.getByRole('img', { name: 'Received' }).waitFor();
  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name: 'Pop out as chat head' }).click();
  return { sender, page, chatHead: page.getByRole('button', { name: 'Chat head: Sender' }) };
}

async function dragChatHead(chatHead: Locator, { x, y }: { x: number; y: number }) {
  const { mouse } = chatHead.page();
  await chatHead.hover();
  await mouse.down();
  await mouse.move(x, y, { steps: 20 });
  await mouse.up();
}

it('shows a message written offline as read once the recipient opens it from a dragged chat head', async () => {
  const { sender, page: recipientPage, chatHead } = await openChatHead();
  await recipientPage.getByRole('tab', { name: 'Profile' }).click();
  await dragChatHead(chatHead, { x: 100, y: 300 });
  const senderPage = await openChat(sender.email, 'Recipient');
  await senderPage.context().setOffline(true);
  await sendText(senderPage, 'Stop the pour');
  await senderPage.getByRole('img', { name: 'Pending' }).waitFor();

  await senderPage.context().setOffline(false);
  await senderPage.getByRole('img', { name: 'Sent' }).waitFor();
  await recipientPage.getByRole('button', { name: 'Chat head: Sender, 1 unread' }).click();
  await senderPage.getByRole('img', { name: 'Sent' }).waitFor({ state: 'detached' });

  assert.equal(await senderPage.getByRole('img', { name: 'Read' }).count(), 2);
});

it('snaps a dragged chat head to the nearer edge without opening the sheet', async () => {
  const { page, chatHead } = await openChatHead();

  await dragChatHead(chatHead, { x: 150, y: 300 });
  await waitUntil(async () => ((await chatHead.boundingBox())?.x ?? Infinity) < 12);

  assert.equal(await page.getByLabel('Message text').count(), 0);
});

it('closes a chat head that is dropped on the bottom target', async () => {
  const { chatHead } = await openChatHead();

  await dragChatHead(chatHead, CLOSE_TARGET_CENTER);

  await assert.doesNotReject(chatHead.waitFor({ state: 'detached' }));
});

it('loads older pages as the chat scrolls up', async () => {
  const { id, sender, recipient } = await createDirectChat(server);
  for (const body of generateBodies(100)) await sendAcceptedMessage(sender, id, { body });
  const page = await openChat(recipient.email, 'Sender');
  await page.getByText('Message 99', { exact: true }).hover();
  const firstMessage = page.getByText('Message 1', { exact: true });

  const scrolling = waitUntil(async () => {
    await page.mouse.wheel(0, -300);
    return firstMessage.isVisible();
  });

  await assert.doesNotReject(scrolling);
});
