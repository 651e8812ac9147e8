import { formatDuration } from '@chef-hire/kit/format';
import { Button, Sheet, Text } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { OptionList } from './option-list';
import { reportDelay } from './ticket-queries';

const TITLE = 'Running late?';

function formatDelay(delayMinutes: number): string {
  return delayMinutes === 0 ? 'On time' : `${formatDuration(delayMinutes)} late`;
}

const DELAY_OPTIONS = [0, 10, 20, 30, 45, 60, 90].map((minutes) => ({
  value: minutes,
  label: formatDelay(minutes),
}));

interface DelayButtonProps {
  orderId: string;
  delayMinutes: number;
}

export function DelayButton({ orderId, delayMinutes }: DelayButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        variant="outline"
        size="small"
        grow
        icon={Clock}
        label={delayMinutes === 0 ? TITLE : formatDelay(delayMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={TITLE} isOpen={isSheetOpen} onClose={closeSheet}>
        <Text color="muted">The customer sees the new arrival time at once.</Text>
        <OptionList
          label="Delay"
          options={DELAY_OPTIONS}
          value={delayMinutes}
          onSave={(minutes) => reportDelay(orderId, minutes).then(closeSheet)}
        />
      </Sheet>
    </>
  );
}
