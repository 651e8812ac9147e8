import { serviceAreaSchema, type ServiceArea } from '@chef-hire/core/chefs/kitchen-settings';
import type { Place, Region } from '@chef-hire/core/places/place';
import { FormScreen, FormSwitch, useAppForm } from '@chef-hire/kit/forms';
import { PlaceSearch } from '@chef-hire/kit/places/search';
import { Chip, ChipRow, Section } from '@chef-hire/kit/ui';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DistanceField } from '../forms/distance-field';
import { MoneyField } from '../forms/money-field';
import { saveServiceArea } from './kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from './kitchen-setting';

interface RegionsSectionProps {
  control: Control<ServiceArea>;
  initialRegions: Region[];
}

/** The form holds only the codes, so the names are kept here. */
function RegionsSection({ control, initialRegions }: RegionsSectionProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'serviceRegions' });
  const [regions, setRegions] = useState(initialRegions);

  function changeRegions(nextRegions: Region[]): void {
    setRegions(nextRegions);
    field.onChange(nextRegions.map((region) => region.code));
  }

  function addRegion(place: Place): void {
    if (field.value.includes(place.region)) return;
    changeRegions([...regions, { code: place.region, name: place.label }]);
  }

  return (
    <Section
      title="Regions"
      description="Customers find you in these states or provinces, and can book you there."
    >
      <ChipRow>
        {regions.map((region) => (
          <Chip
            key={region.code}
            label={region.name}
            accessibilityLabel={`Remove ${region.name}`}
            isSelected
            trailingIcon={X}
            onPress={() => changeRegions(regions.filter((other) => other !== region))}
          />
        ))}
      </ChipRow>
      <PlaceSearch
        label="Add a region"
        kinds={['region']}
        error={fieldState.error?.message}
        onSelect={addRegion}
      />
    </Section>
  );
}

function ServiceAreaForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const form = useAppForm({
    schema: serviceAreaSchema,
    defaultValues: {
      serviceRegions: kitchen.serviceRegions.map((region) => region.code),
      offersDelivery: kitchen.offersDelivery,
      deliveryRadiusMeters: kitchen.deliveryRadiusMeters,
      minSubtotal: kitchen.minSubtotal,
    },
    onSubmit: (serviceArea) => saveServiceArea(serviceArea).then(returnToKitchen),
  });
  return (
    <FormScreen {...screenProps} form={form}>
      <RegionsSection control={form.control} initialRegions={kitchen.serviceRegions} />
      <Section title="Delivery">
        <FormSwitch
          control={form.control}
          name="offersDelivery"
          label="Take delivery orders"
          hint="Turn this off if you only cook at customers' homes."
        />
        <DistanceField
          control={form.control}
          name="deliveryRadiusMeters"
          label="Delivery radius"
          hint="In a straight line from your neighborhood."
        />
        <MoneyField
          control={form.control}
          name="minSubtotal"
          label="Minimum order"
          hint="Before fees. Enter 0 for no minimum."
        />
      </Section>
    </FormScreen>
  );
}

export function ServiceAreaScreen(): ReactNode {
  return <KitchenSetting title="Regions and delivery" form={ServiceAreaForm} />;
}
