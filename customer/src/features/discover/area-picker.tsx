import { formatStreet } from '@chef-hire/core/places/format-address';
import type { Place } from '@chef-hire/core/places/place';
import { PlaceSearch } from '@chef-hire/kit/places/search';
import { FieldError, ListGroup, ListRow, Spinner, Stack } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { chooseArea, chooseCurrentLocation } from './area-store';
import { RegionList } from './region-list';

function choosePlace({ kind, label, region, lat, lng, addressId }: Place): void {
  if (addressId) chooseArea({ kind: 'address', addressId });
  else if (kind === 'region') chooseArea({ kind: 'region', label, region });
  else chooseArea({ kind: 'place', label, point: { lat, lng } });
}

export function AreaPicker({ onChosen }: { onChosen?: () => void }): ReactNode {
  const addresses = useAddresses().data?.items ?? [];
  const locationRequest = useMutation({
    mutationFn: chooseCurrentLocation,
    onSuccess(isLocated) {
      if (isLocated) onChosen?.();
    },
  });

  return (
    <Stack gap={16}>
      <PlaceSearch
        label="City, postcode or region"
        onSelect={(place) => {
          choosePlace(place);
          onChosen?.();
        }}
      />
      <ListGroup>
        <ListRow
          icon={LocateFixed}
          title="Use my current location"
          trailing={locationRequest.isPending && <Spinner label="Finding your location" />}
          onPress={() => locationRequest.mutate()}
        />
        {addresses.map((address) => (
          <ListRow
            key={address.id}
            icon={MapPin}
            title={address.label}
            subtitle={formatStreet(address)}
            onPress={() => {
              chooseArea({ kind: 'address', addressId: address.id });
              onChosen?.();
            }}
          />
        ))}
      </ListGroup>
      {locationRequest.data === false && (
        <FieldError message="We can't get your location. Allow it in your settings, or choose a place." />
      )}
      <RegionList onChosen={onChosen} />
    </Stack>
  );
}
