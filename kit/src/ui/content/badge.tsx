import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { RADII, TONES, useColors, type Tone } from '../theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { color, fill } = TONES[tone];
  return (
    <View style={styles.container}>
      <Row gap={4} style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text size="caption" bold color={color}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', maxWidth: '100%' },
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADII.control },
});
