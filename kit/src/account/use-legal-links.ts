import { Linking } from 'react-native';
import { useConfig } from '../data';

/** The documents that the deployment's settings name. */
export function useLegalLinks(): { label: string; onPress: () => void }[] {
  const config = useConfig().data;
  return [
    { label: 'Terms of service', url: config?.termsUrl },
    { label: 'Privacy policy', url: config?.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, onPress: () => void Linking.openURL(url) }] : []));
}
