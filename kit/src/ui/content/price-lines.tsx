import type { ReactNode } from 'react';
import { Row, Stack } from '../layout';
import { Text } from '../text';

interface PriceLine {
  label: string;
  /** Already formatted, such as "$4.20". */
  value: string;
}

interface PriceLinesProps {
  lines: readonly PriceLine[];
  total?: PriceLine;
}

export function PriceLines({ lines, total }: PriceLinesProps): ReactNode {
  return (
    <Stack gap={4} role="list">
      {lines.map((line, index) => (
        <Row key={index} role="listitem" accessible align="flex-start">
          <Text grow color="muted">
            {line.label}
          </Text>
          <Text>{line.value}</Text>
        </Row>
      ))}
      {total && (
        <Row role="listitem" accessible align="flex-start">
          <Text grow bold size="large">
            {total.label}
          </Text>
          <Text bold size="large">
            {total.value}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
