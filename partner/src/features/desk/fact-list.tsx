import { Card, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

/** A card of selectable values, keyed by label. Empty values are left out. */
export function FactList({
  facts,
}: {
  facts: Record<string, string | null | undefined>;
}): ReactNode {
  const knownFacts = Object.entries(facts).filter(([, value]) => value);
  return (
    <Card>
      {knownFacts.map(([label, value]) => (
        <Stack key={label} gap={0} accessible>
          <Text size="small" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Stack>
      ))}
    </Card>
  );
}
