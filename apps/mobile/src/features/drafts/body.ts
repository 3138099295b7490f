import type { BodyNode } from '../../services/editor';

/** Returns a document with one paragraph for each line of `text`. */
export function createBody(text = ''): BodyNode {
  return {
    type: 'doc',
    content: text
      .split('\n')
      .map((line) =>
        line
          ? { type: 'paragraph', content: [{ type: 'text', text: line }] }
          : { type: 'paragraph' },
      ),
  };
}

/** Returns the text of `node`, with a line break between blocks. */
export function getBodyText(node: BodyNode): string {
  if (node.type === 'hardBreak') {
    return '\n';
  }
  const hasInlineContent = node.type === 'paragraph' || node.type === 'heading';
  return node.text ?? (node.content ?? []).map(getBodyText).join(hasInlineContent ? '' : '\n');
}

export function hasBodyText(node: BodyNode): boolean {
  return Boolean(node.text?.trim()) || (node.content ?? []).some(hasBodyText);
}
