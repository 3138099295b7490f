import { fonts, spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';

import { Text } from '../../components';
import type { BodyNode } from '../../services/editor';
import { useTheme } from '../../theme';

interface Emphasis {
  isBold?: boolean;
  isItalic?: boolean;
}

/** Each face is its own font file, so `fontWeight` and `fontStyle` would synthesize one. */
function getFontFamily({ isBold, isItalic }: Emphasis): string {
  if (isBold) {
    return isItalic ? fonts.serifBoldItalic : fonts.serifBold;
  }
  return isItalic ? fonts.serifItalic : fonts.serif;
}

function getMarkStyle(node: BodyNode, inherited: Emphasis): TextStyle {
  const hasMark = (type: string): boolean =>
    node.marks?.some((mark) => mark.type === type) ?? false;
  return {
    fontFamily: getFontFamily({
      isBold: inherited.isBold || hasMark('bold'),
      isItalic: inherited.isItalic || hasMark('italic'),
    }),
    textDecorationLine: hasMark('underline') ? 'underline' : 'none',
  };
}

function renderInline(nodes: BodyNode[], emphasis: Emphasis): ReactNode {
  return nodes.map((node, index) => (
    <NativeText key={index} style={getMarkStyle(node, emphasis)}>
      {node.type === 'hardBreak' ? '\n' : (node.text ?? renderInline(node.content ?? [], emphasis))}
    </NativeText>
  ));
}

interface BlockProps {
  node: BodyNode;
  isItalic?: boolean;
}

function Blocks({ node, isItalic }: BlockProps): ReactNode {
  return node.content?.map((child, index) => (
    <Block key={index} node={child} isItalic={isItalic} />
  ));
}

function Paragraph({ node, isItalic }: BlockProps): ReactElement {
  const isHeading = node.type === 'heading';
  const inlineNodes = node.text === undefined ? (node.content ?? []) : [node];
  return (
    <Text
      selectable
      variant={isHeading ? 'title' : 'letter'}
      role={isHeading ? 'heading' : undefined}
    >
      {inlineNodes.length > 0 ? renderInline(inlineNodes, { isBold: isHeading, isItalic }) : ' '}
    </Text>
  );
}

function Quote({ node }: BlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.blocks, styles.quote, { borderLeftColor: colors.accent }]}>
      <Blocks node={node} isItalic />
    </View>
  );
}

function List({ node, isItalic }: BlockProps): ReactElement {
  const firstNumber = typeof node.attrs?.start === 'number' ? node.attrs.start : 1;
  return (
    <View style={styles.list}>
      {node.content?.map((item, index) => (
        <View key={index} style={styles.listItem}>
          <Text variant="letter" color="textMuted" style={styles.listMarker}>
            {node.type === 'orderedList' ? `${firstNumber + index}.` : '•'}
          </Text>
          <View style={[styles.list, styles.listContent]}>
            <Block node={item} isItalic={isItalic} />
          </View>
        </View>
      ))}
    </View>
  );
}

function hasInlineContent(node: BodyNode): boolean {
  return !node.content || node.content.some((child) => child.type === 'text');
}

function Block(props: BlockProps): ReactElement {
  switch (props.node.type) {
    case 'paragraph':
    case 'heading':
      return <Paragraph {...props} />;
    case 'blockquote':
      return <Quote {...props} />;
    case 'bulletList':
    case 'orderedList':
      return <List {...props} />;
    default:
      // A list item, or an unknown node, which keeps its text.
      return hasInlineContent(props.node) ? <Paragraph {...props} /> : <Blocks {...props} />;
  }
}

/** Draws a memory's ProseMirror document with native text. */
export function RichText({ document: root }: { document: BodyNode }): ReactElement {
  return (
    <View style={styles.blocks}>
      <Blocks node={root} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  quote: { borderLeftWidth: 3, paddingLeft: spacing.md },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listMarker: { minWidth: spacing.lg, textAlign: 'right' },
  listContent: { flex: 1 },
});
