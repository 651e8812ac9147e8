import { EmptyState, Stack } from '@chef-hire/kit/ui';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RegionList } from './region-list';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No chefs match"
      message="Try other words, fewer filters or another area."
      action={{ label: 'Show all chefs', onPress: onClear }}
    />
  );
}

export function NoChefsInArea(): ReactNode {
  return (
    <Stack style={styles.regions}>
      <EmptyState icon={MapPinOff} title="No chefs in this area yet – try another region." />
      <RegionList />
    </Stack>
  );
}

const styles = StyleSheet.create({
  regions: { alignSelf: 'center', width: '100%', maxWidth: 520 },
});
