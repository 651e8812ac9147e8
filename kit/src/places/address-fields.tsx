import type { PostalAddressInput } from '@chef-hire/core/places/address';
import { formatLocality } from '@chef-hire/core/places/format-address';
import { computeDistanceMeters, type Point } from '@chef-hire/core/places/geometry';
import type { Place } from '@chef-hire/core/places/place';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { PinMap } from '../device/map';
import { FormTextField } from '../forms';
import { PlaceSearch } from './search';
import { CurrentLocationButton } from './current-location-button';

/** A pin that the person has placed stays when they correct the city or postcode to one this near. */
const MAX_CORRECTION_DISTANCE_METERS = 10_000;

export const EMPTY_ADDRESS: PostalAddressInput = {
  line1: '',
  line2: '',
  city: '',
  region: '',
  postcode: '',
  instructions: '',
  lat: 0,
  lng: 0,
};

interface AddressFormValues {
  address: PostalAddressInput;
}

function StreetFields(): ReactNode {
  const { control } = useFormContext<AddressFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="address.line1"
        label="Street and number"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address.line2"
        label="Apartment or floor (optional)"
        autoComplete="address-line2"
      />
    </>
  );
}

/** The city comes first, so that its suggestions have room above the keyboard. */
function LocationFields(): ReactNode {
  const { control, getValues, setValue } = useFormContext<AddressFormValues>();
  const address = useWatch({ control, name: 'address' });
  const {
    field: { ref: cityRef },
    fieldState,
    formState,
  } = useController({ control, name: 'address.city' });
  const [isPinPlaced, setIsPinPlaced] = useState(false);

  function updateAddress(changes: Partial<PostalAddressInput>): void {
    setValue(
      'address',
      { ...getValues('address'), ...changes },
      { shouldDirty: true, shouldValidate: formState.isSubmitted },
    );
  }

  function setLocality({ city, region, postcode }: Place): void {
    updateAddress({ city, region, postcode });
  }

  function placePin({ lat, lng }: Point): void {
    updateAddress({ lat, lng });
    setIsPinPlaced(true);
  }

  function selectPlace(place: Place): void {
    setLocality(place);
    const keepsPin =
      isPinPlaced && computeDistanceMeters(address, place) <= MAX_CORRECTION_DISTANCE_METERS;
    if (!keepsPin) updateAddress({ lat: place.lat, lng: place.lng });
    setIsPinPlaced(keepsPin);
  }

  return (
    <>
      <PlaceSearch
        ref={cityRef}
        label="City or postcode"
        isLabelHidden={false}
        placeholder=""
        kinds={['postcode', 'city']}
        selectedText={address.city && formatLocality(address)}
        error={fieldState.error?.message ?? formState.errors.address?.region?.message}
        onEdit={() => updateAddress({ city: '' })}
        onSelect={selectPlace}
      />
      <CurrentLocationButton
        onLocate={(position, nearestPlace) => {
          setLocality(nearestPlace);
          placePin(position);
        }}
      />
      <StreetFields />
      {address.region !== '' && (
        <PinMap point={{ lat: address.lat, lng: address.lng }} onChange={placePin} />
      )}
    </>
  );
}

/** Edits the field `address` of the form in the enclosing FormProvider. */
export function AddressFields({
  instructionsLabel = 'Door instructions (optional)',
}: {
  instructionsLabel?: string;
}): ReactNode {
  const { control } = useFormContext<AddressFormValues>();
  return (
    <>
      <LocationFields />
      <FormTextField
        control={control}
        name="address.instructions"
        label={instructionsLabel}
        placeholder="Gate code, which bell to ring, where to park"
        multiline
      />
    </>
  );
}
