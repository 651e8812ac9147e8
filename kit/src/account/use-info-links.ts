import { Linking } from 'react-native';
import { useConfig } from '../data';

/** The web pages that the deployment's settings name. */
export function useInfoLinks(): { label: string; onPress: () => void }[] {
  const config = useConfig().data;
  return [
    { label: 'Help and contact', url: config?.supportUrl },
    { label: 'Terms of service', url: config?.termsUrl },
    { label: 'Privacy policy', url: config?.privacyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, onPress: () => void Linking.openURL(url) }] : []));
}
