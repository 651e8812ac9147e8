import { Heading, Icon, Row, Sheet, Stack, Text, Touchable } from '@chef-hire/kit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { AreaPicker } from './area-picker';
import type { Area } from './area-store';

export function AreaSelector({ area }: { area: Area | undefined }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const preposition = area?.region ? 'Across' : 'Near';
  const label = area?.label ?? 'Finding you…';

  return (
    <Stack grow>
      <Touchable
        aria-label={`${preposition} ${label}. Change area`}
        onPress={() => setIsOpen(true)}
      >
        <Text size="small" color="muted">
          {preposition}
        </Text>
        <Row gap={4}>
          <Heading level={1} size="large" numberOfLines={1}>
            {label}
          </Heading>
          <Icon icon={ChevronDown} size={24} />
        </Row>
      </Touchable>
      <Sheet title="Choose an area" isOpen={isOpen} onClose={closeSheet}>
        <AreaPicker onChosen={closeSheet} />
      </Sheet>
    </Stack>
  );
}
