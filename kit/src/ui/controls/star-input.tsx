import { formatCount } from '@chef-hire/core/common/text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../content/card';
import { STAR_COUNTS } from '../content/rating';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Heading, Text } from '../text';
import { Field, type FieldProps } from './field';
import { Touchable } from './touchable';

/** Indexed by the number of stars. */
const RATING_LABELS = ['Tap a star', 'Bad', 'Not great', 'Okay', 'Good', 'Excellent'];

interface StarInputProps extends Omit<FieldProps, 'isLabelHidden'> {
  /** 0 until a rating is chosen. */
  value: number;
  onChange: (starCount: number) => void;
}

export function StarInput({ value, onChange, ...fieldProps }: StarInputProps): ReactNode {
  return (
    <Field {...fieldProps} isLabelHidden>
      <Card gap={8} style={styles.card}>
        <Heading align="center">{fieldProps.label}</Heading>
        <Row gap={0} role="radiogroup" aria-label={fieldProps.label}>
          {STAR_COUNTS.map((starCount) => (
            <Touchable
              key={starCount}
              role="radio"
              aria-label={formatCount(starCount, 'star')}
              aria-checked={starCount === value}
              onPress={() => onChange(starCount)}
              style={styles.star}
            >
              <Icon icon={Star} size={38} color="star" isFilled={starCount <= value} />
            </Touchable>
          ))}
        </Row>
        <Text bold={value > 0} color={value > 0 ? 'text' : 'muted'}>
          {RATING_LABELS[value]}
        </Text>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' }, star: { padding: 6 } });
