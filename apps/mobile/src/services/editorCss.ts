import type { EditorAppearance } from './editor';
import editorFonts from './editorFonts.json';

const FONT_FAMILY = 'Newsreader Editor';

/**
 * A WebView cannot use the app's linked fonts, so `editorFonts.json` embeds the Latin WOFF2 files
 * of `@fontsource/newsreader` (SIL Open Font License).
 */
export const EDITOR_FONT_CSS: string = editorFonts
  .map(
    (font) => `@font-face {
      font-family: '${FONT_FAMILY}';
      font-weight: ${font.weight};
      font-style: ${font.style};
      unicode-range: ${font.unicodeRange};
      src: url(data:font/woff2;base64,${font.woff2Base64}) format('woff2');
    }`,
  )
  .join('\n');

export function buildEditorCss(appearance: EditorAppearance): string {
  return `
    .ProseMirror {
      min-height: ${appearance.minHeight}px !important;
      font: ${appearance.fontSize}px/${appearance.lineHeight}px '${FONT_FAMILY}', Georgia, serif;
      color: ${appearance.textColor};
      caret-color: ${appearance.caretColor};
      outline: none;
      overflow-wrap: anywhere;
    }
    .ProseMirror p, .ProseMirror h2, .ProseMirror blockquote, .ProseMirror ul, .ProseMirror ol {
      margin: 0;
    }
    .ProseMirror > * + * { margin-top: 0.6em !important; }
    .ProseMirror h2 { font-size: 1.2em; font-weight: 600; }
    .ProseMirror strong { font-weight: 600; }
    .ProseMirror ul, .ProseMirror ol { padding-left: 1.4em; }
    .ProseMirror blockquote {
      border-left: 3px solid ${appearance.quoteBorderColor};
      padding-left: 0.8em;
      font-style: italic;
    }
    .ProseMirror .is-editor-empty:first-child::before {
      content: attr(data-placeholder);
      color: ${appearance.placeholderColor};
      float: left;
      height: 0;
      pointer-events: none;
    }
  `;
}
