// The preview has an editor of its own. These tests load the page that the phone's WebView shows.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import {
  buildObserverScript,
  type ObserverMessage,
} from '../../apps/mobile/src/services/native/editor/observerScript';
import { getBodyField } from '../support/composer';

const EDITOR_PAGE = path.join(
  path.dirname(require.resolve('@10play/tentap-editor/package.json')),
  'src/simpleWebEditor/build/index.html',
);

/** Opens the page as the WebView does. The result finds the latest message of a type. */
async function openEditorPage(page: Page) {
  const messages: { type: string; payload: unknown }[] = [];
  await page.exposeFunction('postToApp', (text: string) => messages.push(JSON.parse(text)));
  await page.setContent(await readFile(EDITOR_PAGE, 'utf8'));
  await page.evaluate(`Object.assign(window, {
    ReactNativeWebView: { postMessage: postToApp },
    bridgeExtensionConfigMap: '{"doc":{},"bold":{}}',
    editable: true,
    dynamicHeight: true,
    contentInjected: true,
  }), true`);
  await expect.poll(() => messages.map(({ type }) => type)).toContain('editor-ready');
  await page.evaluate(buildObserverScript('Your words'));
  return (type: ObserverMessage['type']) =>
    messages.filter((message) => message.type === type).at(-1)?.payload;
}

test('the phone’s editor posts the document as it is typed', async ({ page }) => {
  const getLatestPayload = await openEditorPage(page);

  await getBodyField(page).pressSequentially('Dear Mia');

  await expect
    .poll(() => getLatestPayload('body-changed'))
    .toMatchObject({ type: 'doc', content: [{ content: [{ text: 'Dear Mia' }] }] });
});

test('the phone’s editor posts a lower caret on a new line', async ({ page }) => {
  const getLatestPayload = await openEditorPage(page);
  await getBodyField(page).press('a');
  await expect.poll(() => getLatestPayload('caret-moved')).toBeGreaterThan(0);
  const firstLineBottom = Number(getLatestPayload('caret-moved'));

  await page.keyboard.press('Enter');

  await expect.poll(() => getLatestPayload('caret-moved')).toBeGreaterThan(firstLineBottom);
});
