import type { ControlProps } from '@chef-hire/kit/forms';
import { Button, Field, Row, Stack, Text, TextField, type FieldProps } from '@chef-hire/kit/ui';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { canonicalizeDayText, createDayTexts, parseDayTexts, type DayText } from './day-texts';

const MAX_DAY_TEXT_LENGTH = 120;

interface DayRowProps {
  day: DayText;
  error: string | undefined;
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
}

function DayRow({ day, error, isSubmitted, onChangeText }: DayRowProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Row align="flex-start">
      <Text bold aria-hidden style={styles.dayName}>
        {day.name.slice(0, 3)}
      </Text>
      <Stack grow>
        <TextField
          label={day.name}
          isLabelHidden
          placeholder="Closed"
          value={day.text}
          error={isTyping && !isSubmitted ? undefined : error}
          maxLength={MAX_DAY_TEXT_LENGTH}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => {
            setIsTyping(true);
            onChangeText(text);
          }}
          onBlur={() => {
            setIsTyping(false);
            onChangeText(canonicalizeDayText(day.text));
          }}
        />
      </Stack>
    </Row>
  );
}

type WeeklyHoursFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<FieldProps, 'error'>;

/** The form's value is `WeeklyHours`, or null while a day is invalid. It is read once, on mount. */
export function WeeklyHoursField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: WeeklyHoursFieldProps<Values, Output>): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const [days, setDays] = useState(() => createDayTexts(field.value));
  const { errorsByWeekday } = parseDayTexts(days);
  const firstOpenDay = days.find((day) => day.text !== '');

  function changeDays(nextDays: DayText[]): void {
    const parsed = parseDayTexts(nextDays);
    setDays(nextDays);
    field.onChange(parsed.errorsByWeekday.size === 0 ? parsed.weeklyHours : null);
  }

  return (
    <Field
      {...fieldProps}
      error={errorsByWeekday.size === 0 ? fieldState.error?.message : undefined}
    >
      <Stack gap={8} role="group" aria-label={fieldProps.label}>
        <Text size="small" color="muted">
          Such as “5-9pm” or “noon-2pm, 6pm-1am”.
        </Text>
        {days.map((day) => (
          <DayRow
            key={day.weekday}
            day={day}
            error={errorsByWeekday.get(day.weekday)}
            isSubmitted={formState.isSubmitted}
            onChangeText={(text) =>
              changeDays(days.map((other) => (other === day ? { ...day, text } : other)))
            }
          />
        ))}
        {firstOpenDay && (
          <Button
            variant="plain"
            size="small"
            icon={Copy}
            label={`Copy ${firstOpenDay.name} to every day`}
            onPress={() =>
              changeDays(
                days.map((day) => ({ ...day, text: canonicalizeDayText(firstOpenDay.text) })),
              )
            }
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ dayName: { minWidth: 40, paddingTop: 14 } });
