import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, type PressProps } from '../controls/touchable';
import { Icon } from '../icon';
import { Divider, Stack } from '../layout';
import { Text } from '../text';
import type { ColorName } from '../theme';
import { Card } from './card';
import { TitleBlock } from './title-block';

interface ListRowProps extends PressProps {
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Muted text at the trailing edge. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel,
  icon,
  color,
  detail,
  leading,
  trailing,
  href,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <TitleBlock title={title} subtitle={subtitle} color={color} />
      {detail ? (
        <Text size="small" color="muted" align="right" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (href === undefined && !onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable href={href} onPress={onPress} aria-label={accessibilityLabel} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding={0}>
      <Stack gap={0} paddingHorizontal={16}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 12 },
  detail: { maxWidth: '45%' },
});
