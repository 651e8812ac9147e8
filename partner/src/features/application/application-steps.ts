import type { ApplicationStep } from '@chef-hire/core/chefs/application';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { formatCount, formatList } from '@chef-hire/core/common/text';
import { formatStreet } from '@chef-hire/core/places/format-address';
import { formatDistance } from '@chef-hire/kit/format';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPinned from 'lucide-react-native/icons/map-pinned';

interface StepLink {
  title: string;
  href: string;
  icon: LucideIcon;
  formatSummary: (kitchen: Kitchen) => string;
}

function formatServiceArea(kitchen: Kitchen): string {
  const regions = formatList(kitchen.serviceRegions.map((region) => region.name));
  const delivery = kitchen.offersDelivery
    ? `within ${formatDistance(kitchen.deliveryRadiusMeters)}`
    : 'no delivery';
  return `${regions} · ${delivery}`;
}

/** The applicant's checklist, and after admission the kitchen's settings. */
export const STEP_LINKS: Record<ApplicationStep, StepLink> = {
  profile: {
    title: 'Profile',
    href: '/kitchen/profile',
    icon: ChefHat,
    formatSummary: (kitchen) => kitchen.specialties.join(' · '),
  },
  photos: {
    title: 'Photos',
    href: '/kitchen/photos',
    icon: Camera,
    formatSummary: ({ photoIds }) =>
      photoIds.length === 0 ? 'No food photos yet' : formatCount(photoIds.length, 'food photo'),
  },
  address: {
    title: 'Kitchen address',
    href: '/kitchen/address',
    icon: House,
    formatSummary: (kitchen) => (kitchen.address ? formatStreet(kitchen.address) : ''),
  },
  serviceArea: {
    title: 'Regions and delivery',
    href: '/kitchen/service-area',
    icon: MapPinned,
    formatSummary: formatServiceArea,
  },
  documents: {
    title: 'Permit and ID',
    href: '/kitchen/documents',
    icon: IdCard,
    formatSummary: (kitchen) => kitchen.permitNumber,
  },
};
