import { DIETS, MEAL_TAG_LABELS } from '@chef-hire/core/diet/vocabulary';
import { formatNumber } from '@chef-hire/kit/format';
import {
  Chip,
  ChipRow,
  createOptions,
  SegmentedControl,
  Stack,
  useIsDesktop,
} from '@chef-hire/kit/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateFilter } from './date-filter';
import { ChoiceFilter } from './filter-chip';
import type { SearchFilters } from './search-filters';

const MODE_OPTIONS = createOptions(['delivery', 'booking'], {
  delivery: 'Delivery',
  booking: 'Book a chef',
});
const DIET_OPTIONS = createOptions(DIETS, MEAL_TAG_LABELS);
const RATING_OPTIONS = [4.5, 4, 3.5, 3].map((value) => ({
  value,
  label: `${formatNumber(value, 1)} and up`,
}));

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Stack gap={isDesktop ? 16 : 8} style={isDesktop && styles.desktopBar}>
      <View style={isDesktop && styles.desktopModes}>
        <SegmentedControl
          label="Service"
          options={MODE_OPTIONS}
          value={filters.mode}
          onChange={(mode) => onChange({ ...filters, mode, freeOn: null })}
        />
      </View>
      <ChipRow isScrollable={!isDesktop} role="group" aria-label="Filters">
        {filters.mode === 'booking' && (
          <DateFilter
            value={filters.freeOn}
            onChange={(freeOn) => onChange({ ...filters, freeOn })}
          />
        )}
        <Chip
          role="checkbox"
          label="Verified only"
          isSelected={filters.verifiedOnly}
          onPress={() => onChange({ ...filters, verifiedOnly: !filters.verifiedOnly })}
        />
        <ChoiceFilter
          label="Diet"
          options={DIET_OPTIONS}
          value={filters.diet}
          onChange={(diet) => onChange({ ...filters, diet })}
        />
        <ChoiceFilter
          label="Rating"
          options={RATING_OPTIONS}
          value={filters.minRating}
          onChange={(minRating) => onChange({ ...filters, minRating })}
        />
      </ChipRow>
    </Stack>
  );
});

const styles = StyleSheet.create({
  desktopBar: { flexDirection: 'row', flexWrap: 'wrap' },
  desktopModes: { width: 300 },
});
