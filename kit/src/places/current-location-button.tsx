import type { Point } from '@chef-hire/core/places/geometry';
import type { Place } from '@chef-hire/core/places/place';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../format';
import { getCurrentPosition } from '../device/location';
import { fetchNearestPlace } from './search';
import { Button, FieldError, Stack } from '../ui';

interface CurrentLocationButtonProps {
  onLocate: (position: Point, nearestPlace: Place) => void;
}

export function CurrentLocationButton({ onLocate }: CurrentLocationButtonProps): ReactNode {
  const location = useMutation({
    async mutationFn() {
      const position = await getCurrentPosition();
      if (position) onLocate(position, await fetchNearestPlace(position));
      return position;
    },
  });

  return (
    <Stack gap={4} align="flex-start">
      <Button
        label="Use my current location"
        variant="outline"
        size="small"
        icon={LocateFixed}
        isPending={location.isPending}
        onPress={location.mutate}
      />
      {location.isError && <FieldError message={getErrorMessage(location.error)} />}
      {location.data === null && (
        <FieldError message="We can't get your location. Allow it in your settings, or type your city or postcode." />
      )}
    </Stack>
  );
}
