import type { Status } from '@chef-hire/core/engagements/statuses';
import { createThemedStyles, RADII, Row } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The status of an order and of a booking at each step before the last. */
const STEPS: Status[][] = [
  ['paid', 'requested'],
  ['accepted', 'confirmed'],
  ['preparing', 'chef_en_route'],
  ['out_for_delivery', 'in_service'],
];

/** Decorative: the badge beside it names the status. Renders nothing once the engagement has ended. */
export function StatusProgress({ status }: { status: Status }): ReactNode {
  const styles = useStyles();
  const currentIndex = STEPS.findIndex((statuses) => statuses.includes(status));
  if (currentIndex === -1) return null;
  return (
    <Row gap={4} paddingVertical={4}>
      {STEPS.map((_, index) => (
        <View key={index} style={[styles.step, index <= currentIndex && styles.reached]} />
      ))}
      <View style={styles.step} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.good },
}));
