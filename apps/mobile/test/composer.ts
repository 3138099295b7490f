import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Draft } from '../src/features/drafts/draft';
import { getDraftStore } from '../src/features/drafts/useDraftStore';
import { ComposerScreen } from '../src/screens/ComposerScreen';
import { RECIPIENT } from './drafts';
import { renderScreen, TEST_USER_ID } from './render';

type RenderedComposer = Awaited<ReturnType<typeof renderScreen>> & { getDraft(): Draft };

/** Renders the Composer, by default with a new draft for RECIPIENT. */
export async function renderComposer(
  params: object = { lovedOneId: RECIPIENT.id },
): Promise<RenderedComposer> {
  const result = await renderScreen(ComposerScreen, { params });
  await screen.findByLabelText('Your words');
  const { state } = getDraftStore(result.services, TEST_USER_ID);
  return { ...result, getDraft: () => [...state.getState().entries.values()][0]!.draft };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
