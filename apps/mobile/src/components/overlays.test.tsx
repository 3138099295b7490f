import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../test/render';
import { ActionSheet, ConfirmDialog, Sheet, showToast, Text } from '.';
import { EXIT_DURATION_MS } from './Overlay';

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('is dismissed by the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onDismiss = jest.fn();
    await renderWithProviders(
      <Sheet visible title="Birthday" onDismiss={onDismiss}>
        <Text>Content</Text>
      </Sheet>,
    );
    const [, handleBackPress] = addEventListener.mock.lastCall!;

    const isHandled = handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isHandled).toBe(true);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind it from TalkBack', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await renderWithProviders(
      <>
        <Text>Screen</Text>
        <Sheet visible title="Birthday" onDismiss={jest.fn()}>
          <Text>Content</Text>
        </Sheet>
      </>,
    );

    expect(screen.queryByText('Screen')).toBeNull();
  });
});

describe('a closing sheet', () => {
  const WITH_HIDDEN = { includeHiddenElements: true };

  function SheetOwner() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      isOpen && (
        <Sheet visible title="Birthday" onDismiss={() => setIsOpen(false)}>
          <Text>Content</Text>
        </Sheet>
      )
    );
  }

  async function closeSheet(): Promise<void> {
    await renderWithProviders(<SheetOwner />);
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  }

  afterEach(() => jest.useRealTimers());

  it('stays mounted for the exit animation', async () => {
    await closeSheet();

    expect(screen.getByText('Content', WITH_HIDDEN)).toBeOnTheScreen();
  });

  it('is hidden from screen readers', async () => {
    await closeSheet();

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('unmounts after the exit animation', async () => {
    await closeSheet();

    act(() => jest.advanceTimersByTime(EXIT_DURATION_MS));

    expect(screen.queryByText('Content', WITH_HIDDEN)).toBeNull();
  });
});

describe('ActionSheet', () => {
  it('is dismissed before the pressed action runs', async () => {
    const calls: string[] = [];
    await renderWithProviders(
      <ActionSheet
        visible
        title="Memory"
        onDismiss={() => calls.push('dismiss')}
        actions={[{ label: 'Edit', onPress: () => calls.push('edit') }]}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(calls).toEqual(['dismiss', 'edit']);
  });
});

describe('ConfirmDialog', () => {
  it('ignores the confirm button while loading', async () => {
    const onConfirm = jest.fn();
    await renderWithProviders(
      <ConfirmDialog
        visible
        loading
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('showToast', () => {
  it('does not call onExpire after the action is pressed', async () => {
    const onPress = jest.fn();
    const onExpire = jest.fn();
    await renderWithProviders(<Text>Screen</Text>);
    act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onExpire }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(onExpire).not.toHaveBeenCalled();
  });

  it('calls onExpire when another toast replaces it', () => {
    const onExpire = jest.fn();
    showToast({ message: 'Deleted', onExpire });

    showToast({ message: 'Saved' });

    expect(onExpire).toHaveBeenCalledTimes(1);
  });
});
