import { formatCount } from '@chef-hire/core/common/text';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STAR_COUNTS } from '../content/rating';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Field, type FieldProps } from './field';
import { Touchable } from './touchable';

interface StarInputProps extends FieldProps {
  value: number | null | undefined;
  onChange: (starCount: number) => void;
}

export function StarInput({ value, onChange, ...fieldProps }: StarInputProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row gap={0} role="radiogroup" aria-label={fieldProps.label}>
        {STAR_COUNTS.map((starCount) => {
          const isFilled = starCount <= (value ?? 0);
          return (
            <Touchable
              key={starCount}
              role="radio"
              aria-label={formatCount(starCount, 'star')}
              aria-checked={starCount === value}
              onPress={() => onChange(starCount)}
              style={styles.star}
            >
              <Icon
                icon={Star}
                size={36}
                color={isFilled ? 'star' : 'fieldBorder'}
                isFilled={isFilled}
              />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ star: { padding: 6 } });
