import { memoize } from '@chef-hire/core/common/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { Heading, Text } from './text';
import { createThemedStyles, useIsDesktop, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingHorizontal?: Space;
  paddingVertical?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** On the web, a style sheet is compiled once, whereas an inline style is compiled on each render. */
const getStackStyle = memoize(
  (
    gap: Space,
    alignItems: NonNullable<StackProps['align']>,
    justifyContent: NonNullable<StackProps['justify']>,
  ) => StyleSheet.create({ stack: { gap, alignItems, justifyContent } }).stack,
);

export function Stack({
  gap = 12,
  padding,
  paddingHorizontal,
  paddingVertical,
  align = 'stretch',
  justify = 'flex-start',
  grow,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        getStackStyle(gap, align, justify),
        { padding, paddingHorizontal, paddingVertical },
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...stackProps
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

/** Two equal columns on a desktop, and one column on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <Stack gap={isDesktop ? 24 : 16} style={isDesktop && styles.row}>
      <Stack gap={16} grow={isDesktop}>
        {left}
      </Stack>
      <Stack gap={16} grow={isDesktop}>
        {right}
      </Stack>
    </Stack>
  );
}

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack style={styles.section}>
      <Stack gap={2}>
        <Row>
          <Heading grow>{title}</Heading>
          {action}
        </Row>
        {description ? (
          <Text size="small" color="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  grow: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  section: { paddingTop: 4 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
