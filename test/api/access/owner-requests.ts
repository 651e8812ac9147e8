import { randomUUID } from 'node:crypto';
import {
  APPROVED_CARD,
  buildBookingDraft,
  buildOrderDraft,
  placeDeliveredOrder,
  placeOrder,
  saveBookingDraft,
  saveOrderDraft,
} from '../../support/engagements';
import { createCourier, createKitchen, createMeal } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createAddress, HOME_ADDRESS } from '../../support/users';
import { insertPhoto } from '../photos/photo-fixtures';
import { buildProblem } from '../operations/desk-steps';
import type { RequestTable, SampleRequest } from './operations';

interface OwnerRequest extends SampleRequest {
  /** A user who is allowed to send the request. */
  owner: TestServer['anonymous'];
}

const FREE_DATE = { startDate: '2027-02-23' };

/** These name a private record in their path. A request that consumes its record creates one of its own. */
export const PATH_RECORD_REQUESTS: RequestTable<OwnerRequest> = {
  getPhoto: async ({ server, customer }) => ({
    owner: customer,
    id: await insertPhoto(server, customer.id),
  }),
  updateAddress: async ({ server, customer }) => ({
    owner: customer,
    id: await createAddress(server, customer.id),
    body: { ...HOME_ADDRESS, label: 'Work' },
  }),
  deleteAddress: async ({ server, customer }) => ({
    owner: customer,
    id: await createAddress(server, customer.id),
  }),
  async deleteBlock({ server, customer }) {
    const order = await placeOrder({ customer, kitchen: await createKitchen(server) });
    await customer.put(`/api/engagements/${order.id}/block`);
    const { items } = await customer.get('/api/me/blocks');
    return { owner: customer, id: items[0].id };
  },

  async removeCourier({ server, chef, kitchen }) {
    const { courierId } = await createCourier(server, kitchen.id);
    return { owner: chef, id: courierId };
  },
  renameCategory: ({ chef, kitchen }) => ({
    owner: chef,
    id: kitchen.side.categoryId,
    body: { name: 'Greens' },
  }),
  async deleteCategory({ chef }) {
    const { id } = await chef.post('/api/kitchen/categories', { name: 'Empty' });
    return { owner: chef, id };
  },
  sortMeals: ({ chef, kitchen: { side } }) => ({
    owner: chef,
    id: side.categoryId,
    body: { ids: [side.id] },
  }),
  updateMeal: ({ chef, kitchen: { side } }) => ({ owner: chef, id: side.id, body: side }),
  setMealAvailability: ({ chef, kitchen }) => ({
    owner: chef,
    id: kitchen.side.id,
    body: { available: true },
  }),
  async deleteMeal({ server, chef, kitchen }) {
    const { id } = await createMeal(server, kitchen.id);
    return { owner: chef, id };
  },

  async payEngagement(owners) {
    const { id, revision } = await saveOrderDraft(owners);
    return { owner: owners.customer, id, body: { card: APPROVED_CARD, revision } };
  },
  async moveEngagement(owners) {
    const { id } = await placeOrder(owners);
    return { owner: owners.customer, id, body: { action: 'cancel' } };
  },
  getEngagement: ({ customer, order }) => ({ owner: customer, id: order.id }),
  reportDelay: ({ chef, order }) => ({ owner: chef, id: order.id, body: { delayMinutes: 10 } }),
  assignCourier: ({ chef, order, courier: { courierId } }) => ({
    owner: chef,
    id: order.id,
    body: { courierId },
  }),
  sharePosition: ({ courier, order }) => ({
    owner: courier,
    id: order.id,
    body: { lat: 41.91, lng: -87.67 },
  }),
  sendCourierNotice: ({ courier, order }) => ({
    owner: courier,
    id: order.id,
    body: { id: randomUUID(), notice: 'at_door' },
  }),
  exportVisits: ({ customer, booking }) => ({ owner: customer, id: booking.id }),
  skipVisits: ({ customer, booking }) => ({
    owner: customer,
    id: booking.id,
    body: { weekNumbers: [1] },
  }),

  listMessages: ({ customer, order }) => ({ owner: customer, id: order.id }),
  sendMessage: ({ customer, order }) => ({
    owner: customer,
    id: order.id,
    body: { id: randomUUID(), text: 'Hello' },
  }),
  markMessagesRead: ({ customer, order }) => ({
    owner: customer,
    id: order.id,
    body: { sequence: 1 },
  }),
  async blockOtherParty({ server, customer }) {
    const { id } = await placeOrder({ customer, kitchen: await createKitchen(server) });
    return { owner: customer, id };
  },
  listProblemReports: ({ customer, order }) => ({ owner: customer, id: order.id }),
  reportProblem: ({ customer, order }) => ({ owner: customer, id: order.id, body: buildProblem() }),

  async submitReview(owners) {
    const { id } = await placeDeliveredOrder(owners.server, owners);
    return { owner: owners.customer, id, body: { stars: 5 } };
  },
  getOwnReview: ({ customer, reviewedOrder }) => ({ owner: customer, id: reviewedOrder.id }),
  editReview: ({ customer, reviewedOrder }) => ({
    owner: customer,
    id: reviewedOrder.id,
    body: { stars: 3 },
  }),
  replyToReview: ({ chef, review }) => ({
    owner: chef,
    id: review.id,
    body: { text: 'Thank you.' },
  }),
};

/** These name a private record in their body, so a refusal may blame a field instead of being a 404. */
export const BODY_RECORD_REQUESTS: RequestTable<OwnerRequest> = {
  quoteOrder: (owners) => ({ owner: owners.customer, body: buildOrderDraft(owners) }),
  async saveOrderDraft(owners) {
    const { id } = await saveOrderDraft(owners);
    return { owner: owners.customer, id, body: buildOrderDraft(owners) };
  },
  async saveBookingDraft(owners) {
    const { id } = await saveBookingDraft(owners, FREE_DATE);
    return { owner: owners.customer, id, body: buildBookingDraft(owners, FREE_DATE) };
  },
  createMeal: ({ chef, kitchen }) => ({ owner: chef, body: { ...kitchen.main, name: 'Noodles' } }),
  async sortCategories({ chef }) {
    const { categories } = await chef.get('/api/kitchen/menu');
    return { owner: chef, body: { ids: categories.map(({ id }: { id: string }) => id) } };
  },
  updateKitchenPhotos: async ({ server, chef }) => ({
    owner: chef,
    body: { portraitPhotoId: await insertPhoto(server, chef.id), photoIds: [] },
  }),
  updateKitchenDocuments: async ({ server, chef }) => ({
    owner: chef,
    body: { permitNumber: 'P-1', idPhotoId: await insertPhoto(server, chef.id) },
  }),
};
