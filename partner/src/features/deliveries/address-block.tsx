import type { PostalAddress } from '@chef-hire/core/places/address';
import { formatAddress, formatLocality, formatStreet } from '@chef-hire/core/places/format-address';
import { Button, Notice, Row, showToast, Stack, Text } from '@chef-hire/kit/ui';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

function openDirections(destination: string): void {
  Linking.openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(destination)).catch(() =>
    showToast("We couldn't open a maps app on this device.", { isError: true }),
  );
}

/** Directions use the street first, because a pin that nobody moved is only the postcode's centre. */
export function AddressBlock({
  label,
  address,
}: {
  label: string;
  address: PostalAddress;
}): ReactNode {
  return (
    <Stack gap={8} role="group" aria-label={label}>
      <Stack gap={0}>
        <Text size="small" color="muted">
          {label}
        </Text>
        <Text size="large" bold selectable>
          {formatStreet(address)}
        </Text>
        <Text>{formatLocality(address)}</Text>
      </Stack>
      {address.instructions !== '' && <Notice icon={DoorOpen} message={address.instructions} />}
      <Row wrap>
        <Button
          variant="outline"
          size="small"
          grow
          icon={Navigation}
          label="Directions"
          onPress={() => openDirections(formatAddress({ ...address, line2: '' }))}
        />
        <Button
          variant="outline"
          size="small"
          icon={MapPin}
          label="Pin"
          accessibilityLabel="Directions to the pin"
          onPress={() => openDirections(`${address.lat},${address.lng}`)}
        />
      </Row>
    </Stack>
  );
}
