import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTimestamp, getAuthorName } from '../engagements';
import { joinFacts } from '../format';
import { createThemedStyles, RADII, Stack, Text } from '../ui';

interface MessageBubbleProps {
  engagement: Engagement;
  message: Message;
  now: Date;
}

export function MessageBubble({ engagement, message, now }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const isOwn = message.authorRole === engagement.viewerRole;
  const caption = joinFacts([
    isOwn ? 'You' : getAuthorName(engagement, message.authorRole),
    formatTimestamp(message.createdAt, now),
    isOwn && message.isRead && 'Read',
  ]);

  return (
    <Stack accessible gap={4} align={isOwn ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOwn ? styles.outgoing : styles.incoming]}>
        <Text selectable color={isOwn ? 'onBrand' : 'text'}>
          {message.text}
        </Text>
      </View>
      <Text size="caption" color="muted">
        {caption}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '85%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.card },
  outgoing: { borderBottomEndRadius: 4, backgroundColor: colors.brand },
  incoming: { borderBottomStartRadius: 4, backgroundColor: colors.sunken },
}));
