import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { listTimelineSteps, type TimelineStep } from '@chef-hire/core/tracking/timeline-steps';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../format';
import { createThemedStyles, Icon, RADII, Row, Stack, Text } from '../ui';
import { formatTimestamp } from './format-engagement';

const STATE_LABELS: Record<TimelineStep['state'], string> = {
  done: 'Done',
  current: 'Now',
  upcoming: 'Not yet',
  failed: 'Stopped',
};

function StepMarker({ state }: Pick<TimelineStep, 'state'>): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={STATE_LABELS[state]} style={[styles.marker, styles[state]]}>
      {state === 'done' && <Icon icon={Check} size={14} color="background" />}
      {state === 'failed' && <Icon icon={X} size={14} color="background" />}
    </View>
  );
}

export function Timeline({ engagement }: { engagement: Engagement }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const steps = listTimelineSteps(engagement);

  return (
    <View role="list" aria-label="Timeline">
      {steps.map(({ label, state, at, reason }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} accessible role="listitem" gap={12} align="stretch">
            <Stack gap={0} align="center">
              <StepMarker state={state} />
              {hasNextStep && <View style={styles.connector} />}
            </Stack>
            <Stack gap={0} grow style={hasNextStep && styles.spacedText}>
              <Row wrap gap={0} align="baseline" justify="space-between" style={styles.heading}>
                <Text bold={state === 'current'} color={state === 'upcoming' ? 'muted' : 'text'}>
                  {label}
                </Text>
                {at !== null && (
                  <Text size="small" color="muted">
                    {formatTimestamp(at, now)}
                  </Text>
                )}
              </Row>
              {reason !== '' && (
                <Text size="small" color="muted">
                  {reason}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  done: { backgroundColor: colors.good },
  current: { borderWidth: 7, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.fieldBorder },
  failed: { backgroundColor: colors.danger },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  heading: { columnGap: 8 },
  spacedText: { paddingBottom: 16 },
}));
