import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Heading, Text } from '../text';
import { createThemedStyles, MAX_WIDTHS, RADII } from '../theme';
import { LiveRegion } from './live-region';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      gap={16}
      align="center"
      paddingHorizontal={16}
      paddingVertical={32}
      style={styles.container}
    >
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} color="brand" />
      </View>
      <Stack gap={4} style={styles.text}>
        <Heading align="center">{title}</Heading>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <LiveRegion role="alert" message={message}>
      <EmptyState
        icon={CircleAlert}
        title="We couldn't load this"
        message={message}
        action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
      />
    </LiveRegion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTHS.dialog },
  iconCircle: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.brandFill },
  text: { alignSelf: 'stretch' },
}));
