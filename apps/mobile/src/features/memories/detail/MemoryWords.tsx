import { MIN_TOUCH_TARGET, spacing } from '@yearpost/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import type { BodyNode } from '../../../services/editor';
import { getBodyText } from '../../drafts/body';
import { RichText } from '../../playback';

const EXCERPT_LINE_COUNT = 3;
/** A text within both limits is shown whole. */
const MAX_WHOLE_LENGTH = 200;
const MAX_WHOLE_BLOCK_COUNT = 3;
/** More than the excerpt's lines can show, so that a long text is not laid out whole. */
const EXCERPT_LENGTH = 600;

/** The memory's text. A long one starts as an excerpt. */
export function MemoryWords({ body }: { body: BodyNode }): ReactElement | null {
  const { t } = useTranslation('memories');
  const [isExpanded, setIsExpanded] = useState(false);
  const text = useMemo(() => getBodyText(body).trim(), [body]);
  if (text === '') {
    return null;
  }
  if (text.length <= MAX_WHOLE_LENGTH && text.split('\n').length <= MAX_WHOLE_BLOCK_COUNT) {
    return <RichText document={body} />;
  }
  return (
    <View>
      {isExpanded ? (
        <RichText document={body} />
      ) : (
        <Text variant="letter" numberOfLines={EXCERPT_LINE_COUNT}>
          {text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </Text>
      )}
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="label" color="primary">
          {t(isExpanded ? 'detail.showLess' : 'detail.readAll')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.md,
  },
});
