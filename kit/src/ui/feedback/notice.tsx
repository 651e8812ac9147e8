import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { RADII, TONES, useColors, type Tone } from '../theme';
import { LiveRegion } from './live-region';

const TONE_ICONS = { neutral: Info, good: CircleCheck, caution: Info, danger: TriangleAlert };

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Controls under the text. */
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { color, fill } = TONES[tone];
  return (
    <Stack
      gap={8}
      padding={12}
      style={{ borderRadius: RADII.control, backgroundColor: colors[fill] }}
    >
      <Row align="flex-start">
        <Icon icon={icon} color={color} />
        <Stack gap={2} grow>
          {title ? (
            <Text bold color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text size="small" color={color}>
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

/** Shows and announces a failure. Renders nothing without `message`. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <LiveRegion role="alert" message={message}>
      <Notice tone="danger" message={message} />
    </LiveRegion>
  );
}
