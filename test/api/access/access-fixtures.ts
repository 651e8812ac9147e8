import { randomUUID } from 'node:crypto';
import {
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  type Parties,
} from '../../support/engagements';
import { createCourier, createKitchen, KITCHEN_ADDRESS } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createAddress, createCustomer, createOperator, createUser } from '../../support/users';
import { insertPhoto } from '../photos/photo-fixtures';
import { reportProblem } from '../operations/desk-steps';

/** Every private text of the owners contains this word. */
const SECRET_MARKER = 'confidential';

async function createOwnerParties(server: TestServer): Promise<Parties> {
  const user = await createUser(server, {
    authId: `${SECRET_MARKER}@test.example`,
    name: `Pat ${SECRET_MARKER}`,
    allergies: SECRET_MARKER,
  });
  const addressId = await createAddress(server, user.id, { line1: SECRET_MARKER, isDefault: true });
  const kitchen = await createKitchen(server, {
    kitchenAddress: { ...KITCHEN_ADDRESS, line1: SECRET_MARKER },
  });
  return { customer: { ...user, addressId }, kitchen };
}

/** A customer, a chef and their courier, with an order out for delivery, a confirmed series and a review. */
export async function createOwners(server: TestServer) {
  const parties = await createOwnerParties(server);
  const { customer, kitchen } = parties;
  const { chef } = kitchen;
  const courier = await createCourier(server, kitchen.id);
  const operator = await createOperator(server);

  const order = await placeOrder(parties, {
    lines: [{ mealId: kitchen.main.id, quantity: 1, note: SECRET_MARKER }],
  });
  await makeMoves(server, chef, order.id, ['accept', 'prepare', 'pick_up']);
  await chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  await chef.post(`/api/engagements/${order.id}/messages`, {
    id: randomUUID(),
    text: SECRET_MARKER,
  });
  const problemId = await reportProblem(customer, order.id, { text: SECRET_MARKER });

  const booking = await placeBooking(parties, { repeatWeeks: 3 });
  await makeMoves(server, chef, booking.id, ['accept']);

  const reviewedOrder = await placeDeliveredOrder(server, parties);
  const review = await customer.post(`/api/engagements/${reviewedOrder.id}/review`, { stars: 4 });
  await operator.post(`/api/operator/chefs/${kitchen.id}/payouts`, {
    id: randomUUID(),
    amount: 100,
    reference: SECRET_MARKER,
  });

  const secrets: string[] = [
    SECRET_MARKER,
    customer.id,
    chef.contact,
    courier.contact,
    order.id,
    booking.id,
    reviewedOrder.id,
  ];
  return {
    server,
    customer,
    kitchen,
    chef,
    courier,
    operator,
    order,
    problemId,
    booking,
    reviewedOrder,
    review,
    secrets,
  };
}
export type Owners = Awaited<ReturnType<typeof createOwners>>;

/** The other chef is admitted but unverified, with a complete application, so every chef's route accepts them. */
export async function createOutsiders({ server, kitchen }: Owners) {
  const stranger = await createUser(server);
  const otherCustomer = await createCustomer(server);
  const unassignedCourier = await createCourier(server, kitchen.id);
  const { id, chef: otherChef } = await createKitchen(server, { verifiedAt: null, bio: 'Pasta.' });
  const photoId = await insertPhoto(server, otherChef.id);
  await server.db
    .updateTable('chefs')
    .set({ portraitPhotoId: photoId, idPhotoId: photoId, selfiePhotoId: photoId })
    .where('id', '=', id)
    .execute();
  return { stranger, otherCustomer, otherChef, unassignedCourier };
}
export type Outsiders = Awaited<ReturnType<typeof createOutsiders>>;
