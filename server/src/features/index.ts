import type { Feature } from '../platform/feature';
import { accountClosureFeature } from './account-closure';
import { accountsFeature } from './accounts';
import { authFeature } from './auth';
import { blocksFeature } from './blocks';
import { bookingsFeature } from './bookings';
import { chefsFeature } from './chefs';
import { discoveryFeature } from './discovery';
import { earningsFeature } from './earnings';
import { engagementsFeature } from './engagements';
import { lifecycleFeature } from './lifecycle';
import { mapFeature } from './map';
import { menusFeature } from './menus';
import { messagesFeature } from './messages';
import { notificationsFeature } from './notifications';
import { operationsFeature } from './operations';
import { ordersFeature } from './orders';
import { photosFeature } from './photos';
import { placesFeature } from './places';
import { reviewsFeature } from './reviews';

/** From the lowest import level to the highest. */
export const FEATURES: Feature[] = [
  placesFeature,
  photosFeature,
  mapFeature,
  accountsFeature,
  authFeature,
  chefsFeature,
  notificationsFeature,
  blocksFeature,
  menusFeature,
  engagementsFeature,
  ordersFeature,
  bookingsFeature,
  lifecycleFeature,
  discoveryFeature,
  reviewsFeature,
  messagesFeature,
  earningsFeature,
  operationsFeature,
  accountClosureFeature,
];
