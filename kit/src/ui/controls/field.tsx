import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { LiveRegion } from '../feedback/live-region';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  /** Screen readers still get the label from the control. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={4}>
      {!isLabelHidden && (
        <Text size="small" bold>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text size="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <LiveRegion role="alert" message={message}>
      <Row gap={4} align="flex-start">
        <Stack paddingVertical={2}>
          <Icon icon={CircleAlert} size={16} color="danger" />
        </Stack>
        <Text size="small" color="danger">
          {message}
        </Text>
      </Row>
    </LiveRegion>
  );
}
