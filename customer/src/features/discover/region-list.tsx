import { QueryView } from '@chef-hire/kit/data';
import { ListGroup, ListRow, Section, Skeleton } from '@chef-hire/kit/ui';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { chooseArea } from './area-store';
import { useServedRegions } from './search-queries';

export function RegionList({ onChosen }: { onChosen?: () => void }): ReactNode {
  return (
    <QueryView query={useServedRegions()} skeleton={<Skeleton height={160} />}>
      {({ items: regions }) =>
        regions.length > 0 && (
          <Section title="Regions with chefs">
            <ListGroup>
              {regions.map(({ code, name }) => (
                <ListRow
                  key={code}
                  icon={MapIcon}
                  title={name}
                  onPress={() => {
                    chooseArea({ kind: 'region', label: name, region: code });
                    onChosen?.();
                  }}
                />
              ))}
            </ListGroup>
          </Section>
        )
      }
    </QueryView>
  );
}
