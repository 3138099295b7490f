import { Placeholder } from '@tiptap/extensions';
import { EditorContent, useEditor, type ChainedCommands } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';

import {
  BODY_FORMATS,
  HEADING_LEVEL,
  type BodyFormat,
  type BodyNode,
  type EditorProps,
} from '../../../src/services/editor';
import { buildEditorCss, EDITOR_FONT_CSS } from '../../../src/services/editorCss';

const TOGGLE_COMMANDS: Record<BodyFormat, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  heading: (chain) => chain.toggleHeading({ level: HEADING_LEVEL }),
  blockquote: (chain) => chain.toggleBlockquote(),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
};

const CLOSED_KIT = StarterKit.configure({
  heading: { levels: [HEADING_LEVEL] },
  code: false,
  codeBlock: false,
  horizontalRule: false,
  link: false,
  strike: false,
  trailingNode: false,
});

/** On a phone, pressing a toolbar button leaves the focus in the editor. A browser would move it. */
function keepFocusOnToolbarPress(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('[role=toolbar]')) {
    event.preventDefault();
  }
}

/** The browser's editor: the tiptap that tentap runs in its WebView, with the same schema and CSS. */
export function PreviewEditor({
  ref,
  initialContent,
  placeholder,
  accessibilityLabel,
  appearance,
  onChange,
  onStateChange,
}: EditorProps): ReactElement {
  const [options] = useState(() => ({
    content: initialContent,
    extensions: [CLOSED_KIT, Placeholder.configure({ placeholder })],
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': accessibilityLabel },
    },
  }));
  // The browser keeps the caret in view by itself, so `onCaretMove` is not called.
  const editor = useEditor({
    ...options,
    onUpdate: (event) => onChange(event.editor.getJSON() as BodyNode),
    onTransaction: (event) =>
      onStateChange({
        isFocused: event.editor.isFocused,
        activeFormats: BODY_FORMATS.filter((format) => event.editor.isActive(format)),
      }),
  });

  useEffect(() => {
    document.addEventListener('mousedown', keepFocusOnToolbarPress, true);
    return () => document.removeEventListener('mousedown', keepFocusOnToolbarPress, true);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => editor.commands.focus('end'),
      blur: () => editor.commands.blur(),
      toggleFormat: (format) => TOGGLE_COMMANDS[format](editor.chain().focus()).run(),
      setContent: (body) => editor.commands.setContent(body),
    }),
    [editor],
  );

  return (
    <>
      <style>{EDITOR_FONT_CSS}</style>
      <style>{buildEditorCss(appearance)}</style>
      <EditorContent editor={editor} />
    </>
  );
}
