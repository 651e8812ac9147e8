import { formatCount } from '@chef-hire/core/common/text';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@chef-hire/core/places/place';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { QueryView } from '../../data';
import {
  ListGroup,
  ListRow,
  SearchField,
  Skeleton,
  Stack,
  Text,
  useAnnouncement,
  type TextFieldProps,
} from '../../ui';
import { usePlaceSuggestions } from './place-queries';

const DEBOUNCE_MS = 150;
const MAX_SUGGESTION_COUNT = 5;

const ICONS_BY_KIND = { address: House, postcode: MapPin, city: MapPin, region: MapIcon };

interface SuggestionListProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

function SuggestionList({ places, onSelect }: SuggestionListProps): ReactNode {
  useAnnouncement(formatCount(places.length, 'suggestion'));
  if (places.length === 0) {
    return (
      <Text size="small" color="muted">
        No place matches that. Try a nearby city or a postcode.
      </Text>
    );
  }
  return (
    <ListGroup>
      {places.map((place) => (
        <ListRow
          key={place.addressId ?? place.label}
          icon={ICONS_BY_KIND[place.kind]}
          title={place.label}
          detail={place.kind === 'region' ? 'Whole region' : undefined}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListGroup>
  );
}

interface PlaceSearchProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'placeholder' | 'autoFocus' | 'error' | 'ref'
> {
  /** Every kind is suggested by default. */
  kinds?: readonly Place['kind'][];
  /** Fills the field until the person types. */
  selectedText?: string;
  onEdit?: () => void;
  onSelect: (place: Place) => void;
}

export function PlaceSearch({
  kinds,
  selectedText = '',
  onEdit,
  onSelect,
  ...fieldProps
}: PlaceSearchProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const searchText = typedText?.trim() ?? '';
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_MS);
  const query = usePlaceSuggestions(debouncedText);
  const places = (query.data?.items ?? [])
    .filter((place) => kinds?.includes(place.kind) ?? true)
    .slice(0, MAX_SUGGESTION_COUNT);

  function editText(text: string): void {
    setTypedText(text);
    onEdit?.();
  }

  function selectPlace(place: Place): void {
    setTypedText(null);
    onSelect(place);
  }

  function selectFirstPlace(): void {
    const isListCurrent = searchText === debouncedText && !query.isPlaceholderData;
    if (isListCurrent && places[0]) selectPlace(places[0]);
  }

  return (
    <Stack gap={8}>
      <SearchField
        {...fieldProps}
        value={typedText ?? selectedText}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        onChangeText={editText}
        onSubmitEditing={selectFirstPlace}
      />
      {searchText !== '' && (
        <QueryView query={query} skeleton={<Skeleton height={54} />}>
          {() => <SuggestionList places={places} onSelect={selectPlace} />}
        </QueryView>
      )}
    </Stack>
  );
}
