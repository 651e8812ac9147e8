import { Link, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type Role, type ViewProps } from 'react-native';
import { getSpaceKeyProps } from './space-key';

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab', 'option'];

/** A control is a link if it has `href`, and otherwise a button that calls `onPress`. */
export interface PressProps {
  href?: Href;
  onPress?: () => void;
}

interface TouchableProps extends ViewProps, PressProps {
  isDisabled?: boolean;
}

/** The base of every control: it has a role, works by keyboard and dims while pressed. */
export function Touchable({
  href,
  onPress,
  role = 'button',
  isDisabled = false,
  style,
  ...viewProps
}: TouchableProps): ReactNode {
  // Link merges its child's style as an object, which rules out Pressable's style function.
  const [isPressed, setIsPressed] = useState(false);
  const pressableProps = {
    ...viewProps,
    style: StyleSheet.flatten([style, isPressed && styles.pressed]),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };

  if (href !== undefined && !isDisabled) {
    return (
      <Link href={href} asChild>
        <Pressable {...pressableProps} />
      </Link>
    );
  }

  const handlePress = (): void => onPress?.();
  const needsSpaceKeyHandler = !isDisabled && SELECTION_ROLES.includes(role);
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      {...(needsSpaceKeyHandler && getSpaceKeyProps(handlePress))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
