import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  CoreEditorActionType,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  UnderlineBridge,
  useBridgeState,
  useEditorBridge,
  type BridgeState,
  type EditorBridge,
} from '@10play/tentap-editor';
import { lightColors } from '@yearpost/theme';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { WebViewMessageEvent } from 'react-native-webview';

import {
  BODY_FORMATS,
  HEADING_LEVEL,
  type BodyFormat,
  type BodyNode,
  type EditorProps,
} from '../../editor';
import { buildEditorCss, EDITOR_FONT_CSS } from '../../editorCss';
import { buildObserverScript, type ObserverMessage } from './observerScript';

interface FormatBinding {
  isActive(state: BridgeState): boolean;
  toggle(editor: EditorBridge): void;
}

const FORMAT_BINDINGS: Record<BodyFormat, FormatBinding> = {
  bold: { isActive: (state) => state.isBoldActive, toggle: (editor) => editor.toggleBold() },
  italic: { isActive: (state) => state.isItalicActive, toggle: (editor) => editor.toggleItalic() },
  underline: {
    isActive: (state) => state.isUnderlineActive,
    toggle: (editor) => editor.toggleUnderline(),
  },
  heading: {
    isActive: (state) => state.headingLevel === HEADING_LEVEL,
    toggle: (editor) => editor.toggleHeading(HEADING_LEVEL),
  },
  blockquote: {
    isActive: (state) => state.isBlockquoteActive,
    toggle: (editor) => editor.toggleBlockquote(),
  },
  bulletList: {
    isActive: (state) => state.isBulletListActive,
    toggle: (editor) => editor.toggleBulletList(),
  },
  orderedList: {
    isActive: (state) => state.isOrderedListActive,
    toggle: (editor) => editor.toggleOrderedList(),
  },
};

/** tentap's default kit also accepts images and links, so the closed set is listed here. */
function createBridges(placeholder: string, css: string): EditorBridge['bridgeExtensions'] {
  // tentap pastes the configuration into a single-quoted script literal without escaping it.
  const safePlaceholder = placeholder.replace(/'/g, '’').replace(/["\\\n]/g, ' ');
  return [
    CoreBridge.configureCSS(EDITOR_FONT_CSS + css),
    BoldBridge,
    ItalicBridge,
    UnderlineBridge,
    HeadingBridge.configureExtension({ levels: [HEADING_LEVEL] }),
    BlockquoteBridge,
    BulletListBridge,
    OrderedListBridge,
    ListItemBridge,
    HardBreakBridge,
    HistoryBridge,
    PlaceholderBridge.configureExtension({ placeholder: safePlaceholder }),
  ] as EditorBridge['bridgeExtensions'];
}

interface EditorWebViewProps extends EditorProps {
  onProcessTerminated(): void;
}

function EditorWebView({
  ref,
  initialContent,
  placeholder,
  accessibilityLabel,
  appearance,
  onChange,
  onStateChange,
  onCaretMove,
  onProcessTerminated,
}: EditorWebViewProps): ReactElement {
  const css = buildEditorCss(appearance);
  const [bridgeExtensions] = useState(() => createBridges(placeholder, css));
  const [theme] = useState(() => ({
    webview: { backgroundColor: lightColors.transparent },
    webviewContainer: { flex: 0, minHeight: appearance.minHeight },
  }));
  const editor = useEditorBridge({ bridgeExtensions, initialContent, theme, dynamicHeight: true });
  const state = useBridgeState(editor);

  // `useEditorBridge` returns a new object on each render; all of them address the same WebView.
  const [bridge] = useState(editor);
  const [loadCount, setLoadCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => bridge.focus('end'),
      blur: () => bridge.blur(),
      toggleFormat: (format) => FORMAT_BINDINGS[format].toggle(bridge),
      setContent: (body) => bridge.setContent(body),
    }),
    [bridge],
  );

  useEffect(() => {
    if (loadCount > 0) {
      bridge.injectCSS(css);
    }
  }, [bridge, css, loadCount]);

  useEffect(() => {
    onStateChange({
      isFocused: Boolean(state.isFocused),
      activeFormats: BODY_FORMATS.filter((format) => FORMAT_BINDINGS[format].isActive(state)),
    });
  }, [onStateChange, state]);

  function handleMessage(event: WebViewMessageEvent): void {
    const message: ObserverMessage | { type: CoreEditorActionType } = JSON.parse(
      event.nativeEvent.data,
    );
    switch (message.type) {
      case CoreEditorActionType.EditorReady:
        // iOS loads the page twice, so this can arrive more than once.
        bridge.injectJS(buildObserverScript(accessibilityLabel));
        setLoadCount((count) => count + 1);
        break;
      case 'body-changed':
        onChange(message.payload);
        break;
      case 'caret-moved':
        onCaretMove(message.payload);
        break;
    }
  }

  return (
    <RichText
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={handleMessage}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      // `appearance.fontSize` already includes the system's font scale.
      textZoom={100}
    />
  );
}

/**
 * The system can end a WebView's process while the app is in the background or the camera is open.
 * The editor then mounts again with the latest document, so that it never reverts to the initial one.
 */
export function TentapEditor({ initialContent, onChange, ...props }: EditorProps): ReactElement {
  const latestContent = useRef(initialContent);
  const [instance, setInstance] = useState({ key: 0, content: initialContent });

  function handleChange(body: BodyNode): void {
    latestContent.current = body;
    onChange(body);
  }

  return (
    <EditorWebView
      {...props}
      key={instance.key}
      initialContent={instance.content}
      onChange={handleChange}
      onProcessTerminated={() =>
        setInstance({ key: instance.key + 1, content: latestContent.current })
      }
    />
  );
}
