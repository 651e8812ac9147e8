import { formatDuration } from '@chef-hire/kit/format';
import { ListRow, RadioRow, Sheet, showErrorToast, Stack } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { reportDelay } from './ticket-queries';

const DELAY_CHOICES_MINUTES = [0, 10, 20, 30, 45, 60, 90];

function formatDelay(delayMinutes: number): string {
  return delayMinutes === 0 ? 'On time' : `${formatDuration(delayMinutes)} late`;
}

export function DelayRow({
  orderId,
  delayMinutes,
}: {
  orderId: string;
  delayMinutes: number;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useMutation({
    mutationFn: (minutes: number) => reportDelay(orderId, minutes),
    onSuccess: () => setIsOpen(false),
    onError: showErrorToast,
  });
  const selectedMinutes = mutation.isPending ? mutation.variables : delayMinutes;

  return (
    <>
      <ListRow
        icon={Clock}
        title="Running late?"
        detail={formatDelay(delayMinutes)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Running late?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Stack gap={4} role="radiogroup" aria-label="Delay">
          {DELAY_CHOICES_MINUTES.map((minutes) => (
            <RadioRow
              key={minutes}
              label={formatDelay(minutes)}
              isSelected={minutes === selectedMinutes}
              onPress={() => mutation.mutate(minutes)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
