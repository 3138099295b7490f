import type { ComponentType, Ref } from 'react';

/** A ProseMirror node. A memory's body is a node of type `doc`. */
export interface BodyNode {
  type: string;
  text?: string;
  attrs?: Record<string, unknown>;
  marks?: { type: string }[];
  content?: BodyNode[];
}

/**
 * The closed set of formats, under their ProseMirror names. Besides these, an editor's schema has
 * only `doc`, `paragraph`, `listItem`, `hardBreak` and `text`, so pasted links and images are dropped.
 */
export const BODY_FORMATS = [
  'bold',
  'italic',
  'underline',
  'heading',
  'blockquote',
  'bulletList',
  'orderedList',
] as const;

export type BodyFormat = (typeof BODY_FORMATS)[number];

/** The only heading level; the memory's title is the first. */
export const HEADING_LEVEL = 2;

export interface EditorState {
  isFocused: boolean;
  activeFormats: BodyFormat[];
}

export interface EditorHandle {
  /** Focuses the editor with the caret at the end. */
  focus(): void;
  blur(): void;
  toggleFormat(format: BodyFormat): void;
  /** Replaces the document and reports it through `onChange`. */
  setContent(body: BodyNode): void;
}

export interface EditorAppearance {
  textColor: string;
  placeholderColor: string;
  quoteBorderColor: string;
  caretColor: string;
  fontSize: number;
  lineHeight: number;
  minHeight: number;
}

export interface EditorProps {
  ref?: Ref<EditorHandle>;
  /** Read once, on mount. */
  initialContent: BodyNode;
  placeholder: string;
  accessibilityLabel: string;
  appearance: EditorAppearance;
  onChange(body: BodyNode): void;
  onStateChange(state: EditorState): void;
  /** Reports the caret's bottom edge, in points from the editor's top, so the parent can scroll. */
  onCaretMove(caretBottom: number): void;
}

/** Grows with its content and never scrolls itself. It may be lazy: render it under `Suspense`. */
export type EditorComponent = ComponentType<EditorProps>;
