import { screen } from '@testing-library/react-native';
import { fonts } from '@yearpost/theme';

import { renderWithProviders } from '../../../test/render';
import type { BodyNode } from '../../services/editor';
import { RichText } from './RichText';

function buildParagraph(text: string, ...marks: string[]): BodyNode {
  const content = [{ type: 'text', text, marks: marks.map((type) => ({ type })) }];
  return { type: 'paragraph', content };
}

function renderBlocks(...content: BodyNode[]) {
  return renderWithProviders(<RichText document={{ type: 'doc', content }} />);
}

test('bold text in a quote uses the bold italic face', async () => {
  await renderBlocks({ type: 'blockquote', content: [buildParagraph('Always', 'bold')] });

  expect(screen.getByText('Always')).toHaveStyle({ fontFamily: fonts.serifBoldItalic });
});

test('an ordered list counts from its start attribute', async () => {
  const content = ['Eat', 'Sleep'].map((text) => ({
    type: 'listItem',
    content: [buildParagraph(text)],
  }));

  await renderBlocks({ type: 'orderedList', attrs: { start: 4 }, content });

  expect(screen.getByText('5.')).toBeOnTheScreen();
});

test('unknown nodes keep their text', async () => {
  const codeBlock = { type: 'codeBlock', content: [{ type: 'text', text: '<b>kept</b>' }] };

  await renderBlocks({ type: 'table', content: [codeBlock] });

  expect(screen.getByText('<b>kept</b>')).toBeOnTheScreen();
});
