import { ALWAYS_OPEN, KITCHEN_ADDRESS } from '../../support/kitchens';
import { HOME_ADDRESS } from '../../support/users';
import { createImage, createUploadForm } from '../photos/photo-fixtures';
import type { RequestTable } from './operations';

/** These name no private record, so any signed-in user may call them for their own account. */
export const CALLER_REQUESTS: RequestTable = {
  getProfile: () => ({}),
  updateProfile: () => ({ body: { name: 'New Name' } }),
  downloadPersonalData: () => ({}),
  deleteAccount: () => ({}),
  signOut: () => ({}),
  registerPushToken: () => ({ body: { app: 'customer', token: 'ExponentPushToken[device]' } }),
  listAddresses: () => ({}),
  addAddress: () => ({ body: { ...HOME_ADDRESS, label: 'Work' } }),
  listBlocks: () => ({}),
  listUnreadCounts: () => ({}),
  listFavourites: () => ({}),
  addFavourite: ({ kitchen }) => ({ id: kitchen.id }),
  removeFavourite: ({ kitchen }) => ({ id: kitchen.id }),
  getAvailability: ({ kitchen }) => ({ id: kitchen.id }),
  reportReview: ({ review }) => ({ id: review.id, body: { reason: 'It is spam.' } }),
  listEngagements: () => ({ query: { state: 'active' } }),
  listInboxEntries: () => ({}),
  listInboxSection: () => ({ query: { section: 'deliveries' } }),
  listAgenda: () => ({ query: { month: '2027-02' } }),
  uploadPhoto: async () => ({ body: createUploadForm(await createImage().jpeg().toBuffer()) }),

  getKitchen: () => ({}),
  createKitchen: () => ({ body: { displayName: 'New Kitchen', address: KITCHEN_ADDRESS } }),
  submitApplication: () => ({}),
  updateKitchenProfile: () => ({
    body: { displayName: 'New Kitchen', bio: 'Soup.', specialties: ['Soup'], dietaryTags: [] },
  }),
  updateKitchenAddress: () => ({ body: { address: HOME_ADDRESS } }),
  updateServiceArea: () => ({
    body: {
      serviceRegions: ['US-IL'],
      offersDelivery: true,
      deliveryRadiusMeters: 500,
      minSubtotal: 0,
    },
  }),
  updateOpeningHours: () => ({ body: { openingHours: ALWAYS_OPEN.slice(1) } }),
  pauseKitchen: () => ({ body: { minutes: 30 } }),
  updateBookingSettings: () => ({
    body: {
      offersBooking: true,
      hourlyRate: 5000,
      minHours: 2,
      guestFee: 0,
      includesIngredients: true,
      bookingHours: ALWAYS_OPEN,
      daysOff: [],
      travelLimitMeters: null,
      travelBufferMinutes: 30,
    },
  }),
  listCouriers: () => ({}),
  inviteCourier: () => ({ body: { name: 'Cory', contact: 'cory@test.example' } }),
  getKitchenMenu: () => ({}),
  createCategory: () => ({ body: { name: 'Soups' } }),
  getCookList: () => ({ query: { date: '2027-02-12' } }),
  getEarnings: () => ({}),
  exportEarnings: () => ({}),
};
