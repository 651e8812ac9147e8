import type { ChefListing } from '@chef-hire/core/operations/chef-cases';
import { PagedList } from '@chef-hire/kit/data';
import { formatDateTime } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Card, EmptyState, Row, Text, TitleBlock } from '@chef-hire/kit/ui';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ChefStatusBadge } from './chef-status-badge';
import { useChefSearch } from './desk-queries';
import { SearchBar } from './search-bar';

function ChefCard({ chef }: { chef: ChefListing }): ReactNode {
  return (
    <Card href={`/desk/chefs/${chef.id}`}>
      <Row gap={12}>
        <ChefAvatar chef={chef} />
        <TitleBlock title={chef.displayName} subtitle={chef.contact ?? undefined} />
      </Row>
      <Row wrap justify="space-between">
        <ChefStatusBadge chef={chef} />
        {chef.submittedAt !== null && (
          <Text size="small" color="muted">{`Sent ${formatDateTime(chef.submittedAt)}`}</Text>
        )}
      </Row>
    </Card>
  );
}

export function ChefsSection(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useChefSearch(searchText);
  return (
    <>
      <SearchBar label="Kitchen or contact" onSearch={setSearchText} />
      <PagedList
        query={query}
        desktopColumnCount={2}
        getKey={({ id }) => id}
        renderItem={(chef) => <ChefCard chef={chef} />}
        empty={
          searchText === '' ? (
            <EmptyState
              icon={BadgeCheck}
              title="Nobody to verify"
              message="Applications and new portraits appear here. Search to find any other chef."
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No chef found"
              message="Try part of the kitchen's name, or the chef's full e-mail address or phone number."
            />
          )
        }
      />
    </>
  );
}
