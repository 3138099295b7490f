import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { buildDraft, buildScheduledMemory, RECIPIENT } from '../../test/drafts';
import { installFakeApi } from '../../test/fakeApi';
import { PREVIOUS_ROUTE, renderScreen, TEST_USER_ID } from '../../test/render';
import { ApiError } from '../api/errors';
import type { Memory } from '../api/types';
import { getDraftStore, useDraftStore } from '../features/drafts/useDraftStore';
import * as envelopeModule from '../features/schedule/AddressedEnvelope';
import * as submitModule from '../features/schedule/submitDraft';
import type { ScreenProps } from '../navigation/routes';
import { SendingScreen } from './SendingScreen';

interface PendingSubmit {
  context: submitModule.SubmitContext;
  resolve(memory: Memory): void;
  reject(error: unknown): void;
}

const DRAFT = buildDraft();
let submits: PendingSubmit[];

function SendingScreenWithDraft(props: ScreenProps<'Sending'>) {
  const store = useDraftStore();
  useState(() => store.open(DRAFT));
  return <SendingScreen {...props} />;
}

async function startSending() {
  const result = await renderScreen(SendingScreenWithDraft, { params: { draftId: DRAFT.id } });
  await screen.findByText('To Mia');
  await waitFor(() => expect(submits).toHaveLength(1));
  const getDraft = () => getDraftStore(result.services, TEST_USER_ID).getDraft(DRAFT.id);
  return { ...result, submit: submits[0]!, getDraft };
}

beforeEach(() => {
  submits = [];
  installFakeApi({ 'GET /loved-ones': { items: [RECIPIENT] } });
  jest
    .spyOn(submitModule, 'submitDraft')
    .mockImplementation(
      (context) => new Promise((resolve, reject) => submits.push({ context, resolve, reject })),
    );
});
afterEach(() => jest.restoreAllMocks());

test('upload progress is shown in bytes without rendering the screen again', async () => {
  const renderEnvelope = jest.spyOn(envelopeModule, 'AddressedEnvelope');
  const { submit } = await startSending();
  const expectedRenderCount = renderEnvelope.mock.calls.length;

  act(() => submit.context.onProgress({ sentBytes: 12_500_000, totalBytes: 50_000_000 }));

  expect(screen.getByText('12.5 of 50.0 MB')).toBeVisible();
  expect(expectedRenderCount).toBeGreaterThan(0);
  expect(renderEnvelope).toHaveBeenCalledTimes(expectedRenderCount);
});

test('a scheduled memory gets its stamp, and its draft is deleted', async () => {
  const { submit, getDraft } = await startSending();

  await act(async () => submit.resolve(buildScheduledMemory()));

  expect(await screen.findByText('Sealed and on its way')).toBeVisible();
  expect(screen.getByRole('img', { name: /2028/ })).toBeOnTheScreen();
  expect(getDraft()).toBeUndefined();
});

test('a cancel aborts the upload and keeps the draft', async () => {
  const { submit, getDraft, getCurrentRoute } = await startSending();

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel upload', disabled: false }));

  expect(submit.context.signal.aborted).toBe(true);
  expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE);
  expect(getDraft()).toBeDefined();
});

test('the screen stays on during the upload', async () => {
  const { services } = await startSending();

  expect(services.wakeLock.holderCount).toBe(1);
});

test('the screen may lock once the memory is scheduled', async () => {
  const { services, submit } = await startSending();

  await act(async () => submit.resolve(buildScheduledMemory()));

  await waitFor(() => expect(services.wakeLock.holderCount).toBe(0));
});

test('the commit cannot be cancelled', async () => {
  const { submit } = await startSending();
  await screen.findByRole('button', { name: 'Cancel upload', disabled: false });

  act(() => submit.context.onCommit());

  expect(screen.getByRole('button', { name: 'Cancel upload' })).toBeDisabled();
});

test('an upload that lost its connection resumes when the connection returns', async () => {
  const { submit } = await startSending();
  act(() => onlineManager.setOnline(false));
  await act(async () => submit.reject(new ApiError('offline')));
  await screen.findByText("You're offline — try again.");

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(submits).toHaveLength(2));
});

test('an upload that failed in the background resumes on return to the app', async () => {
  const { submit } = await startSending();
  act(() => focusManager.setFocused(false));
  await act(async () => submit.reject(new ApiError('offline')));
  await screen.findByText("You're offline — try again.");

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(submits).toHaveLength(2));
});

test('a failed edit says that the changes are not in the memory', async () => {
  const { submit, services } = await startSending();
  act(() => getDraftStore(services, TEST_USER_ID).update(DRAFT.id, { serverState: 'scheduled' }));

  await act(async () => submit.reject(new ApiError('offline')));

  expect(await screen.findByText('Your changes aren’t in it yet')).toBeVisible();
});

test('a 402 opens the Store and keeps the draft', async () => {
  const { submit, getDraft, getCurrentRoute } = await startSending();

  await act(async () => submit.reject(new ApiError('credit_required')));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('StoreModal'));
  expect(getDraft()).toBeDefined();
});

test('words for a memory that has locked can be kept as a new draft', async () => {
  const { submit, getDraft } = await startSending();
  await act(async () => submit.reject(new ApiError('memory_locked')));

  fireEvent.press(await screen.findByRole('button', { name: 'Keep as a new draft' }));

  expect(getDraft()).toMatchObject({ body: DRAFT.body, serverState: 'none' });
  expect(getDraft()?.memoryId).not.toBe(DRAFT.memoryId);
});
