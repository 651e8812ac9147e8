import type { PostalAddress } from '@chef-hire/core/places/address';

export const CUSTOMER_EMAIL = 'customer@demo.example';
/** Runs the one kitchen that does not answer by itself. */
export const CHEF_EMAIL = 'chef@demo.example';
export const COURIER_EMAIL = 'courier@demo.example';

/** Delivers for the kitchens that answer by themselves. */
export const BOT_COURIER_EMAIL = 'bot-courier@demo.example';

export const REVIEWERS = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) => ({
  email: `reviewer-${letter.toLowerCase()}@demo.example`,
  name: `Demo ${letter}`,
}));

export const CHICAGO = {
  city: 'Chicago',
  region: 'US-IL',
  timeZone: 'America/Chicago',
  line2: '',
  instructions: '',
};

export const CUSTOMER_ADDRESS: PostalAddress = {
  ...CHICAGO,
  line1: '1500 N Damen Ave',
  line2: 'Apt 2',
  postcode: '60622',
  instructions: 'Ring the top bell.',
  lat: 41.9088,
  lng: -87.6775,
};
