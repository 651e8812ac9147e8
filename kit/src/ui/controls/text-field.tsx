import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, MAX_FONT_SCALE, RADII, TEXT_SIZES, useColors } from '../theme';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** Shown after the value, such as "min". */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  const multilineStyle = inputProps.submitBehavior === 'submit' ? styles.composer : styles.textArea;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          icon && styles.frameWithIcon,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          style={[
            styles.input,
            inputProps.multiline && multilineStyle,
            inputProps.autoComplete === 'one-time-code' && styles.code,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      role="searchbox"
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  frameWithIcon: { paddingStart: 12 },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 12,
    color: colors.text,
    fontSize: TEXT_SIZES.control.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  textArea: {
    minHeight: 92,
    textAlignVertical: 'top',
    // It grows with its text, as it does on a phone.
    ...Platform.select({
      web: { fieldSizing: 'content', lineHeight: TEXT_SIZES.control.lineHeight },
    }),
  },
  code: { fontSize: 28, fontWeight: '600', letterSpacing: 8, textAlign: 'center' },
  composer: { maxHeight: 140 },
  unit: { flexShrink: 0, paddingEnd: 12 },
}));
