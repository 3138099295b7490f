import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Reply } from '../../../api/types';
import { Card, Hint, SectionLabel, Text } from '../../../components';
import { formatInstant } from '../../../i18n/format';

function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  return (
    <Card tone="accent" style={[styles.card, !reply.note && styles.reactionOnly]}>
      {reply.reaction ? <Text style={styles.reaction}>{reply.reaction}</Text> : null}
      <View style={styles.text}>
        {reply.note ? (
          <Text selectable variant="quote">
            {reply.note}
          </Text>
        ) : null}
        <Text variant="footnote" color="onAccentContainer">
          {reply.fromName} · {formatInstant(reply.createdAt)}
        </Text>
      </View>
    </Card>
  );
}

export function Replies({ replies }: { replies: Reply[] }): ReactElement {
  const { t } = useTranslation('memories');
  return (
    <>
      <SectionLabel title={t('detail.replies', { count: replies.length || 1 })} />
      <View aria-live="polite" style={styles.replies}>
        {replies.map((reply) => (
          <ReplyCard key={reply.id} reply={reply} />
        ))}
        {replies.length === 0 && <Hint icon="chatbubble-outline" message={t('detail.noReply')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  replies: { gap: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md },
  reactionOnly: { alignItems: 'center' },
  reaction: { fontSize: 28, lineHeight: 34 },
  text: { flex: 1, gap: spacing.xs },
});
