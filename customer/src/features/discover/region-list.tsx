import { ListGroup, ListRow, Section } from '@chef-hire/kit/ui';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { chooseArea } from './area-store';
import { useServedRegions } from './search-queries';

export function RegionList({ onChosen }: { onChosen?: () => void }): ReactNode {
  const regions = useServedRegions();
  if (regions.length === 0) return null;
  return (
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
  );
}
