import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TitleBlock } from '../content/title-block';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { createThemedStyles, RADII } from '../theme';
import { FieldError } from './field';
import { IconButton } from './icon-button';

interface StepperProps {
  /** The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const styles = useStyles();

  function changeValueBy(difference: number): void {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValueBy(-1)}
      />
      <Text role="status" bold align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        iconSize={18}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValueBy(1)}
      />
    </View>
  );
}

interface StepperRowProps extends StepperProps {
  hint?: string;
  error?: string;
}

/** A row with the label and hint, and the stepper at its trailing edge. */
export function StepperRow({ hint, error, ...stepperProps }: StepperRowProps): ReactNode {
  return (
    <Stack gap={4}>
      <Row>
        <TitleBlock title={stepperProps.label} subtitle={hint} />
        <Stepper {...stepperProps} />
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  value: {
    minWidth: 22,
    marginHorizontal: -4,
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
}));
