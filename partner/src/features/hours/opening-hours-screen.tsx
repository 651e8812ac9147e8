import { openingHoursSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { getTimeZoneLabel, useNow } from '@chef-hire/kit/format';
import { FormScreen, useAppForm } from '@chef-hire/kit/forms';
import type { ReactNode } from 'react';
import { saveOpeningHours } from '../kitchen/kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from '../kitchen/kitchen-setting';
import { WeeklyHoursField } from './weekly-hours-field';

function OpeningHoursForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const timeZoneLabel = getTimeZoneLabel(useNow(), kitchen.timeZone);
  const form = useAppForm({
    schema: openingHoursSchema,
    defaultValues: { openingHours: kitchen.openingHours },
    onSubmit: (values) => saveOpeningHours(values).then(returnToKitchen),
  });
  return (
    <FormScreen {...screenProps} subtitle={timeZoneLabel} form={form}>
      <WeeklyHoursField
        control={form.control}
        name="openingHours"
        label="Hours when you take orders"
        hint="A meal can be ordered only if its prep time ends before you close."
      />
    </FormScreen>
  );
}

export function OpeningHoursScreen(): ReactNode {
  return <KitchenSetting title="Opening hours" form={OpeningHoursForm} />;
}
