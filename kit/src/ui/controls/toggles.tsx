import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { TitleBlock } from '../content/title-block';
import { Icon } from '../icon';
import { MIN_TOUCH_SIZE, useColors, type ColorName } from '../theme';
import { FieldError } from './field';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  /** Matches the toggle to the Notice around it. */
  color?: ColorName;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, hint, error, value, color, onChange }: ToggleProps): ReactNode {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon icon={value ? SquareCheck : Square} size={24} color={color} />
        <TitleBlock title={label} subtitle={hint} color={color} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

export function SwitchRow({ label, hint, error, value, color, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View style={styles.row}>
        <TitleBlock title={label} subtitle={hint} color={color} />
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
          thumbColor={colors.switchThumb}
          style={styles.switch}
          {...Platform.select({ web: { activeThumbColor: colors.switchThumb } })}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

interface RadioRowProps {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, hint, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'brand' : 'muted'}
      />
      <TitleBlock title={label} subtitle={hint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  // iOS aligns a Switch to the top of its row, and the web's is too small to tap.
  switch: { alignSelf: 'center', ...Platform.select({ web: { height: 26 } }) },
});
