import type { PostalAddress } from '@chef-hire/core/places/address';
import { formatLocality, formatStreet } from '@chef-hire/core/places/format-address';
import { formatDeliveryWindow } from '@chef-hire/kit/engagements';
import { formatDuration, useNow } from '@chef-hire/kit/format';
import { ListRow } from '@chef-hire/kit/ui';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

export function AddressRow({ address }: { address: PostalAddress }): ReactNode {
  return <ListRow icon={MapPin} title={formatStreet(address)} subtitle={formatLocality(address)} />;
}

interface DeliveryTimeRowProps {
  /** Null means as soon as possible. */
  windowStartAt: string | null;
  timeZone: string | undefined;
  /** Null if the kitchen takes no order for now, and undefined until that is known. */
  asapMinutes?: number | null;
  onPress?: () => void;
}

function describeWaitingTime(asapMinutes: number | null | undefined): string {
  if (asapMinutes === undefined) return 'Depends on the address';
  return asapMinutes === null ? 'Not available now' : `About ${formatDuration(asapMinutes)}`;
}

export function DeliveryTimeRow(props: DeliveryTimeRowProps): ReactNode {
  const { windowStartAt, timeZone, asapMinutes, onPress } = props;
  const now = useNow();
  const texts = windowStartAt
    ? { title: formatDeliveryWindow(windowStartAt, now, timeZone), subtitle: 'Ordered ahead' }
    : { title: 'As soon as possible', subtitle: describeWaitingTime(asapMinutes) };
  return <ListRow icon={Clock} {...texts} onPress={onPress} />;
}
