import {
  ENGAGEMENT_SEARCH_HINT,
  type EngagementListing,
} from '@chef-hire/core/operations/engagement-cases';
import { PagedList } from '@chef-hire/kit/data';
import { formatEngagementTitle, StatusBadge } from '@chef-hire/kit/engagements';
import { formatDateWithYear, formatPrice, joinFacts } from '@chef-hire/kit/format';
import { Card, EmptyState, FieldError, Row, SCREEN_PADDING, Stack, Text } from '@chef-hire/kit/ui';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useEngagementSearch } from './desk-queries';
import { SearchBar } from './search-bar';

function EngagementCard({ listing }: { listing: EngagementListing }): ReactNode {
  const { id, status, description, total, currency, customerName, chefName, paidAt } = listing;
  return (
    <Card href={`/desk/engagements/${id}`} gap={4}>
      <Row wrap justify="space-between">
        <Text bold>{`${formatEngagementTitle(listing)} · ${formatPrice(total, currency)}`}</Text>
        <StatusBadge status={status} viewerRole="operator" />
      </Row>
      <Text numberOfLines={1}>{description}</Text>
      <Text size="small" color="muted" numberOfLines={2}>
        {joinFacts([formatDateWithYear(paidAt), customerName, chefName])}
      </Text>
    </Card>
  );
}

function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const query = useEngagementSearch(searchText);
  const fieldError = query.error?.fields.q;
  if (fieldError) {
    return (
      <Stack paddingHorizontal={SCREEN_PADDING}>
        <FieldError message={fieldError} />
      </Stack>
    );
  }
  return (
    <PagedList
      query={query}
      desktopColumnCount={2}
      getKey={({ id }) => id}
      renderItem={(listing) => <EngagementCard listing={listing} />}
      empty={
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Check the code, or try the customer's other contact."
        />
      }
    />
  );
}

export function OrdersSection(): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchBar label="Code or contact" onSearch={setSearchText} />
      {searchText === '' ? (
        <Stack paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
          <EmptyState
            icon={Search}
            title="Find an order or booking"
            message={ENGAGEMENT_SEARCH_HINT}
          />
        </Stack>
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </>
  );
}
