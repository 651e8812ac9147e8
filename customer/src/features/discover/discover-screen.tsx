import { MAX_SEARCH_TEXT_LENGTH } from '@chef-hire/core/discovery/schemas';
import { PagedList } from '@chef-hire/kit/data';
import { DinnerTableIllustration } from '@chef-hire/kit/sign-in';
import { IconButton, Row, Screen, SearchField, Text } from '@chef-hire/kit/ui';
import Heart from 'lucide-react-native/icons/heart';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { CartBar } from '../cart/cart-bar';
import { AreaPicker } from './area-picker';
import { AreaSelector } from './area-selector';
import { useArea } from './area-store';
import { ChefCardSkeletons } from './chef-card-skeletons';
import { CHEF_COLUMN_COUNT, ChefCardView } from './chef-card-view';
import { FilterBar } from './filter-bar';
import { NoChefsInArea, NoMatches } from './no-results';
import { CLEARED_FILTERS, DEFAULT_FILTERS, hasClearableFilters } from './search-filters';
import { useChefSearch } from './search-queries';

const SEARCH_DEBOUNCE_MS = 250;

const AreaHeading = memo(function AreaHeading(): ReactNode {
  return (
    <Row paddingVertical={4}>
      <AreaSelector area={useArea() ?? undefined} />
      <IconButton icon={Heart} label="Favourites" variant="outline" href="/favourites" />
    </Row>
  );
});

/** Holds the typed text itself, so that a keystroke does not render the list again. */
const ChefSearchField = memo(function ChefSearchField({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactNode {
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  useEffect(() => onSearch(searchText), [onSearch, searchText]);
  return (
    <SearchField
      label="Chef, dish or specialty"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      value={typedText}
      onChangeText={setTypedText}
    />
  );
});

function RegionPrompt(): ReactNode {
  return (
    <Screen title="Choose your region" header="large">
      <DinnerTableIllustration />
      <Text color="muted">We don&apos;t have your location. Tell us where to look for chefs.</Text>
      <AreaPicker />
    </Screen>
  );
}

export function DiscoverScreen(): ReactNode {
  const area = useArea({ canRequestLocation: true });
  const [searchText, setSearchText] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const search = useChefSearch(area, searchText, filters);

  function clearSearch(): void {
    setSearchText('');
    setClearCount(clearCount + 1);
    setFilters({ ...filters, ...CLEARED_FILTERS });
  }

  if (area === null) return <RegionPrompt />;
  const isNarrowed = searchText !== '' || hasClearableFilters(filters);
  return (
    <Screen title="Discover" header="none" width="wide" isScrollable={false}>
      <PagedList
        query={search}
        // The previous results stay while the next load, and may hold chefs who take no bookings.
        isItemShown={(chef) => filters.mode === 'delivery' || chef.hourlyRate !== null}
        getKey={(chef) => chef.id}
        renderItem={(chef) => (
          <ChefCardView chef={chef} mode={filters.mode} bookingDate={filters.freeOn} />
        )}
        desktopColumnCount={CHEF_COLUMN_COUNT}
        header={
          <>
            <AreaHeading />
            <ChefSearchField key={clearCount} onSearch={setSearchText} />
            <FilterBar filters={filters} onChange={setFilters} />
          </>
        }
        skeleton={<ChefCardSkeletons />}
        empty={isNarrowed ? <NoMatches onClear={clearSearch} /> : <NoChefsInArea />}
      />
      <CartBar />
    </Screen>
  );
}
