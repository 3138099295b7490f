import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { WebViewProps } from 'react-native-webview';

import { createBody } from '../../../features/drafts/body';
import type { EditorHandle, EditorProps } from '../../editor';
import { TentapEditor } from './TentapEditor';

const mockWebView = {
  props: {} as WebViewProps,
  handle: { postMessage: jest.fn(), injectJavaScript: jest.fn(), requestFocus: jest.fn() },
};

// One tentap module needs a DOM unless it finds Expo. Metro's inline requires never evaluate that
// module on a phone, but Jest evaluates every import.
jest.mock('expo-constants', () => ({}), { virtual: true });

// tentap itself runs. Only the native view under it is replaced.
jest.mock('react-native-webview', () => ({
  WebView: function WebView(props: WebViewProps & { ref: React.Ref<unknown> }) {
    jest.requireActual('react').useImperativeHandle(props.ref, () => mockWebView.handle);
    mockWebView.props = props;
    return null;
  },
}));

function renderEditor(overrides: Partial<EditorProps> = {}) {
  const props = {
    ref: createRef<EditorHandle>(),
    initialContent: createBody('Dear Mia'),
    placeholder: 'Write here',
    accessibilityLabel: 'Your words',
    appearance: {
      textColor: 'black',
      placeholderColor: 'gray',
      quoteBorderColor: 'gold',
      caretColor: 'navy',
      fontSize: 19,
      lineHeight: 28,
      minHeight: 84,
    },
    onChange: jest.fn(),
    onStateChange: jest.fn(),
    onCaretMove: jest.fn(),
  };
  render(<TentapEditor {...props} {...overrides} />);
  return props;
}

function receiveMessage(type: string, payload?: unknown): void {
  const event = { nativeEvent: { data: JSON.stringify({ type, payload }) } };
  act(() => mockWebView.props.onMessage?.(event as never));
}

/** Runs the script that configures the page, and returns the globals that it sets. */
function runSetupScript() {
  const pageGlobals = { bridgeExtensionConfigMap: '', initialContent: {} };
  new Function('window', mockWebView.props.injectedJavaScriptBeforeContentLoaded ?? '')(
    pageGlobals,
  );
  return { ...pageGlobals, extensions: JSON.parse(pageGlobals.bridgeExtensionConfigMap) };
}

beforeEach(() => jest.clearAllMocks());

test('the page gets only the closed set of extensions', () => {
  renderEditor();

  expect(Object.keys(runSetupScript().extensions).sort()).toEqual([
    'blockquote',
    'bold',
    'bulletList',
    'doc',
    'hardBreak',
    'heading',
    'italic',
    'listItem',
    'orderedList',
    'placeholder',
    'underline',
    'undoRedo',
  ]);
});

test('a placeholder with an ASCII apostrophe does not break the page', () => {
  renderEditor({ placeholder: "What's new?" });

  expect(runSetupScript().extensions.placeholder.optionsConfig.placeholder).toBe('What’s new?');
});

test('text with quotes and markup reaches the page unchanged', () => {
  const initialContent = createBody('\'"`${x}\\ </script> \u2028 😀');

  renderEditor({ initialContent });

  expect(runSetupScript().initialContent).toEqual(initialContent);
});

test('a change in the page is reported', () => {
  const { onChange } = renderEditor();

  receiveMessage('body-changed', createBody('Dear Mia, hello'));

  expect(onChange).toHaveBeenCalledWith(createBody('Dear Mia, hello'));
});

test('the active formats follow the state of the page', () => {
  const { onStateChange } = renderEditor();

  receiveMessage('stateUpdate', { isFocused: true, isItalicActive: true, headingLevel: 2 });

  expect(onStateChange).toHaveBeenLastCalledWith({
    isFocused: true,
    activeFormats: ['italic', 'heading'],
  });
});

test('a format command is sent to the page', () => {
  const { ref } = renderEditor();

  ref.current?.toggleFormat('heading');

  const message = JSON.parse(mockWebView.handle.postMessage.mock.lastCall[0]);
  expect(message.payload).toEqual({ type: 'toggle-heading', payload: 2 });
});

test('after its process is terminated, the page loads with the latest text', () => {
  renderEditor();
  receiveMessage('body-changed', createBody('The latest words'));

  act(() => mockWebView.props.onContentProcessDidTerminate?.({} as never));

  expect(runSetupScript().initialContent).toEqual(createBody('The latest words'));
});
