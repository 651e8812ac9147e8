import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../text';
import type { ColorName } from '../theme';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
}

/** The two lines of text that fill a row. */
export function TitleBlock({ title, subtitle, color }: TitleBlockProps): ReactNode {
  return (
    <Stack gap={0} grow>
      <Text bold color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text size="small" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
