import type { Diet } from '@chef-hire/core/diet/vocabulary';
import type { WeeklyHours } from '@chef-hire/core/hours/schemas';
import type { PostalAddress } from '@chef-hire/core/places/address';
import { CHEF_EMAIL, CHICAGO } from './accounts';
import type { DemoDishKey } from './dishes';

export interface DemoKitchen {
  email: string;
  displayName: string;
  bio: string;
  specialties: string[];
  dietaryTags?: Diet[];
  address: PostalAddress;
  /** Paths under dev/assets/photos, without the extension. */
  portrait: string;
  photos: string[];
  openingHours: WeeklyHours;
  /** Absent for a kitchen that takes no bookings. */
  hourlyRate?: number;
  isUnverified?: boolean;
  reviewStars: number[];
  menu: Record<string, DemoDishKey[]>;
}

const NEW_YORK = {
  ...CHICAGO,
  city: 'New York City',
  region: 'US-NY',
  timeZone: 'America/New_York',
};
const LOS_ANGELES = {
  ...CHICAGO,
  city: 'Los Angeles',
  region: 'US-CA',
  timeZone: 'America/Los_Angeles',
};

export function createWeeklyHours(
  startHour: number,
  endHour: number,
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): WeeklyHours {
  return weekdays.map((weekday) => ({
    weekday,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  }));
}

export const ALWAYS_OPEN = createWeeklyHours(0, 24);

// prettier-ignore
export const DEMO_KITCHENS: DemoKitchen[] = [
  {
    email: CHEF_EMAIL, displayName: 'Sichuan Home Table', specialties: ['Sichuan', 'Noodles', 'Family style'],
    bio: 'Chengdu weeknight cooking, with home-made chili oil. Every dish can be made mild.',
    address: { ...CHICAGO, line1: '1 Demo Street', postcode: '60647', lat: 41.9312, lng: -87.6921 },
    portrait: 'avatars/cook-06', photos: ['dishes/kung-pao-chicken', 'kitchen/family-table'],
    openingHours: ALWAYS_OPEN, hourlyRate: 4000, reviewStars: [5, 5, 5, 4, 5, 5],
    menu: { Mains: ['mapo-tofu', 'kung-pao-chicken', 'twice-cooked-pork'], Vegetables: ['garlic-water-spinach', 'blistered-peppers'], Noodles: ['buckwheat-noodle-bowl'] },
  },
  {
    email: 'sunday-sauce@demo.example', displayName: 'Sunday Sauce', specialties: ['Italian', 'Pasta', 'Desserts'],
    bio: 'One pot of ragù goes on every morning, and the desserts are made the night before.',
    address: { ...CHICAGO, line1: '2 Demo Street', postcode: '60614', lat: 41.9183, lng: -87.6486 },
    portrait: 'avatars/cook-04', photos: ['dishes/tiramisu', 'kitchen/sauce-pot', 'kitchen/simmering-tomatoes'],
    openingHours: ALWAYS_OPEN, hourlyRate: 5500, reviewStars: [5, 4, 5, 5, 5],
    menu: { Pasta: ['spaghetti-meat-sauce'], Desserts: ['tiramisu', 'yogurt-panna-cotta', 'creme-brulee'] },
  },
  {
    email: 'green-wok@demo.example', displayName: 'Green Wok', specialties: ['Vegan', 'Stir-fries', 'Dumplings'], dietaryTags: ['vegan', 'vegetarian'],
    bio: 'No meat, fish, egg or dairy enters this kitchen. The vegetables come from the farmers market.',
    address: { ...CHICAGO, line1: '3 Demo Street', postcode: '60612', lat: 41.8868, lng: -87.6866 },
    portrait: 'avatars/cook-11', photos: ['dishes/dry-pot-cauliflower', 'kitchen/fresh-vegetables'],
    openingHours: ALWAYS_OPEN, hourlyRate: 4500, reviewStars: [5, 5, 4, 5],
    menu: { 'From the wok': ['dry-pot-cauliflower', 'mushrooms-and-broccoli', 'garlic-water-spinach'], Bowls: ['buckwheat-noodle-bowl', 'pho'], 'Small plates': ['celtuce-salad', 'dumplings'] },
  },
  {
    email: 'lahore-grill@demo.example', displayName: 'Lahore Porch Grill', specialties: ['Pakistani', 'Curry', 'Grill'], dietaryTags: ['halal'],
    bio: 'Halal meat over charcoal, with spices that are roasted and ground each week.',
    address: { ...CHICAGO, line1: '4 Demo Street', postcode: '60618', lat: 41.9494, lng: -87.6982 },
    portrait: 'avatars/cook-09', photos: ['dishes/spiced-chicken-wings', 'kitchen/whole-spices'],
    openingHours: ALWAYS_OPEN, hourlyRate: 5000, reviewStars: [5, 5, 5],
    menu: { Curry: ['pakistani-beef-curry'], Grill: ['lamb-rib-and-wings', 'spiced-chicken-wings'], Sides: ['sesame-flatbread', 'fries'] },
  },
  {
    email: 'rice-bowl@demo.example', displayName: 'Little Rice Bowl', specialties: ['Japanese', 'Rice bowls', 'Meal prep'],
    bio: 'Plain Japanese home cooking that reheats well, in portions for one.',
    address: { ...CHICAGO, line1: '5 Demo Street', postcode: '60657', lat: 41.9401, lng: -87.6538 },
    portrait: 'avatars/cook-07', photos: ['dishes/bonito-corn-rice', 'kitchen/chopping-board'],
    openingHours: createWeeklyHours(11, 21), hourlyRate: 3800, reviewStars: [4, 5, 4, 5],
    menu: { Bowls: ['teriyaki-chicken-rice', 'gyudon', 'japanese-curry-rice'], 'From the rice pot': ['salmon-rice', 'bonito-corn-rice'] },
  },
  {
    email: 'canton-steam@demo.example', displayName: 'Canton Steam Room', specialties: ['Cantonese', 'Seafood', 'Soups'],
    bio: 'Steamers and soup pots. The fish is bought each morning, so there are only a few.',
    address: { ...CHICAGO, line1: '6 Demo Street', postcode: '60616', lat: 41.8527, lng: -87.6324 },
    portrait: 'avatars/cook-03', photos: ['dishes/steamed-whole-fish', 'kitchen/family-table'],
    openingHours: [...createWeeklyHours(11, 14), ...createWeeklyHours(17, 22)], hourlyRate: 6000, reviewStars: [5, 4, 5],
    menu: { Seafood: ['steamed-whole-fish', 'poached-shrimp'], Meat: ['braised-beef-brisket', 'sweet-and-sour-pork', 'brisket-over-rice'], 'Soup and sides': ['corn-and-rib-soup', 'steamed-egg-custard'] },
  },
  {
    email: 'midnight-boil@demo.example', displayName: 'Midnight Boil', specialties: ['Seafood', 'American', 'Late night'], dietaryTags: ['pescatarian'],
    bio: 'Crawfish and prawns on Friday and Saturday nights, until the pot is empty.',
    address: { ...CHICAGO, line1: '7 Demo Street', postcode: '60608', lat: 41.8578, lng: -87.6662 },
    portrait: 'avatars/cook-01', photos: ['dishes/garlic-mustard-prawns'],
    openingHours: createWeeklyHours(17, 26, [5, 6]), reviewStars: [5, 3, 4],
    menu: { 'The boil': ['spicy-crawfish', 'garlic-mustard-prawns'], Sides: ['fries', 'honey-rolls'] },
  },
  {
    email: 'elevenses@demo.example', displayName: 'Elevenses', specialties: ['British', 'Baking', 'Brunch'], isUnverified: true,
    bio: 'A new home bakery for scones, rolls and picnic food.',
    address: { ...CHICAGO, line1: '8 Demo Street', postcode: '60642', lat: 41.9001, lng: -87.6612 },
    portrait: 'avatars/cook-05', photos: ['dishes/honey-rolls', 'kitchen/frying-pan'],
    openingHours: ALWAYS_OPEN, reviewStars: [],
    menu: { Baked: ['scones', 'honey-rolls'], Savoury: ['scotch-egg', 'spinach-and-eggs'] },
  },
  {
    email: 'shanghai-supper@demo.example', displayName: 'Shanghai Supper Club', specialties: ['Shanghainese', 'Braises', 'Banquets'],
    bio: 'Sweet, dark braises for a table of friends, delivered or cooked at your place.',
    address: { ...NEW_YORK, line1: '9 Demo Street', postcode: '10002', lat: 40.7168, lng: -73.9892 },
    portrait: 'avatars/cook-02', photos: ['dishes/red-braised-pork'],
    openingHours: ALWAYS_OPEN, hourlyRate: 7000, reviewStars: [5, 5, 4],
    menu: { Braises: ['red-braised-pork', 'sweet-and-sour-ribs'], Seafood: ['braised-prawns', 'sweet-and-sour-fish'], Vegetables: ['celtuce-salad'] },
  },
  {
    email: 'silk-road@demo.example', displayName: 'Silk Road Noodles', specialties: ['Xinjiang', 'Noodles', 'Lamb'], dietaryTags: ['halal'],
    bio: 'Noodles pulled to order, with lamb, cumin and peppers.',
    address: { ...NEW_YORK, line1: '10 Demo Street', postcode: '11101', lat: 40.7471, lng: -73.9396 },
    portrait: 'avatars/cook-12', photos: ['dishes/big-plate-chicken'],
    openingHours: createWeeklyHours(11, 23), hourlyRate: 5000, reviewStars: [4, 5],
    menu: { Noodles: ['beef-noodle-soup', 'lamb-rib-noodles'], 'To share': ['big-plate-chicken', 'sesame-flatbread'] },
  },
  {
    email: 'chili-garden@demo.example', displayName: 'Chili Garden', specialties: ['Hunan', 'Guizhou', 'Spicy'],
    bio: 'Seven kinds of chili grow in the back yard, and all of them end up in the wok.',
    address: { ...LOS_ANGELES, line1: '11 Demo Street', postcode: '90026', lat: 34.0782, lng: -118.2606 },
    portrait: 'avatars/cook-10', photos: ['dishes/green-beans-minced-pork'],
    openingHours: ALWAYS_OPEN, hourlyRate: 5200, reviewStars: [5, 4, 4],
    menu: { Mains: ['guizhou-chili-chicken', 'stir-fried-beef', 'dry-fried-chicken'], 'With rice': ['green-beans-minced-pork', 'blistered-peppers'] },
  },
  {
    email: 'weekday-boxes@demo.example', displayName: 'Weekday Boxes', specialties: ['Meal prep', 'Vegetarian', 'Light'], dietaryTags: ['vegetarian'],
    bio: 'Light vegetarian lunches. Book a weekly visit and your fridge is filled for five days.',
    address: { ...LOS_ANGELES, line1: '12 Demo Street', postcode: '90005', lat: 34.0591, lng: -118.3012 },
    portrait: 'avatars/cook-08', photos: ['dishes/buckwheat-noodle-bowl', 'kitchen/fresh-vegetables'],
    openingHours: createWeeklyHours(8, 20), hourlyRate: 3500, reviewStars: [],
    menu: { Boxes: ['buckwheat-noodle-bowl', 'mushrooms-and-broccoli', 'spinach-and-eggs'], Dessert: ['yogurt-panna-cotta'] },
  },
];
