import { MINUTES_PER_DAY } from '@chef-hire/core/hours/schemas';
import { Button, Sheet, showErrorToast, showToast, Stack, Text } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { pauseKitchen, useKitchen } from './kitchen-queries';

const PAUSE_OPTIONS = [
  { label: '20 minutes', minutes: 20 },
  { label: '1 hour', minutes: 60 },
  { label: '4 hours', minutes: 240 },
  { label: '24 hours', minutes: MINUTES_PER_DAY },
  { label: '7 days', minutes: 7 * MINUTES_PER_DAY },
];

/** Pauses new orders for a chosen time. While the kitchen is paused it resumes them. */
export function PauseButton(): ReactNode {
  const kitchen = useKitchen().data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pause = useMutation({
    mutationFn: pauseKitchen,
    onSuccess: (_result, minutes) =>
      showToast(minutes === 0 ? 'Pause ended.' : 'New orders are paused.'),
    onError: showErrorToast,
  });
  if (!kitchen?.offersDelivery) return null;

  const isPaused = kitchen.pausedUntil !== null;
  return (
    <>
      <Button
        size="small"
        variant={isPaused ? 'primary' : 'outline'}
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        isPending={pause.isPending}
        onPress={() => (isPaused ? pause.mutate(0) : setIsSheetOpen(true))}
      />
      <Sheet title="Pause new orders" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text color="muted">
          Your kitchen opens again by itself. Orders you already have, and bookings, carry on.
        </Text>
        <Stack gap={8}>
          {PAUSE_OPTIONS.map(({ label, minutes }) => (
            <Button
              key={minutes}
              variant="secondary"
              label={label}
              onPress={() => {
                setIsSheetOpen(false);
                pause.mutate(minutes);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
