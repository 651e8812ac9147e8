import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import { createCourier, createKitchen } from '../../support/kitchens';
import {
  createAddress,
  createCustomer,
  createOperator,
  createUser,
  HOME_ADDRESS,
} from '../../support/users';
import { signInWithCode } from './sign-in-steps';

const HOME = { ...HOME_ADDRESS, label: 'Home' };
const NO_ROLES = { chefId: null, isAdmittedChef: false, isCourier: false, isOperator: false };

async function listDefaultAddressIds(user) {
  const { items } = await user.get('/api/me/addresses');
  return items.filter((address) => address.isDefault).map((address) => address.id);
}

describe('profile', () => {
  test('a new account has no name, rating or role', async ({ server }) => {
    const user = await signInWithCode(server);

    expect(await user.get('/api/me')).toMatchObject({
      name: '',
      ratingAvg: null,
      ratingCount: 0,
      roles: NO_ROLES,
    });
  });

  test('the profile is saved in normalized form', async ({ server }) => {
    const user = await createUser(server);

    await user.patch('/api/me', {
      name: '  Pat   Lee ',
      phone: '(312) 555-0142',
      dietaryTags: ['vegan', 'vegan'],
    });

    expect(await user.get('/api/me')).toMatchObject({
      name: 'Pat Lee',
      phone: '+13125550142',
      dietaryTags: ['vegan'],
    });
  });

  test.for(['\r\n', '\v', '\f', '\u0085'])(
    'the line break %j keeps two allergies apart',
    async (lineBreak, { server }) => {
      const user = await createUser(server);

      const profile = await user.patch('/api/me', { allergies: `pea${lineBreak}nut` });

      expect(profile.allergies).toBe('pea\nnut');
    },
  );

  test('a pasted phone number loses its direction marks', async ({ server }) => {
    const user = await createUser(server);

    const profile = await user.patch('/api/me', { phone: '\u2066+1 312\u2069 555 0142' });

    expect(profile.phone).toBe('+13125550142');
  });

  test.for([{}, { name: 'Pat' }])(
    'the change %j keeps the omitted fields',
    async (changes, { server }) => {
      const columns = { phone: '+13125550142', allergens: ['peanuts'], allergies: 'Kiwi' };
      const user = await createUser(server, columns);

      expect(await user.patch('/api/me', changes)).toMatchObject(columns);
    },
  );

  test('the phone number can be cleared', async ({ server }) => {
    const user = await createUser(server, { phone: '+13125550142' });

    expect((await user.patch('/api/me', { phone: '' })).phone).toBe('');
  });

  test.for([
    ['name', ' \u200b '],
    ['phone', '555'],
    ['allergies', 'x'.repeat(301)],
  ])('an invalid %s is refused by name', async ([field, value], { server }) => {
    const user = await createUser(server);

    const response = await user.send('PATCH', '/api/me', { [field]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});

describe('roles', () => {
  test.for([true, false])(
    'a chef whose kitchen has active = %s is admitted accordingly',
    async (active, { server }) => {
      const kitchen = await createKitchen(server, { active });

      expect((await kitchen.chef.get('/api/me')).roles).toEqual({
        ...NO_ROLES,
        chefId: kitchen.id,
        isAdmittedChef: active,
      });
    },
  );

  test('an invited contact is a courier', async ({ server }) => {
    const courier = await createCourier(server, (await createKitchen(server)).id);

    expect((await courier.get('/api/me')).roles).toEqual({ ...NO_ROLES, isCourier: true });
  });

  test('an address in OPERATOR_EMAILS is an operator', async ({ server }) => {
    const operator = await createOperator(server);

    expect((await operator.get('/api/me')).roles).toEqual({ ...NO_ROLES, isOperator: true });
  });
});

describe('addresses', () => {
  test.for([
    { city: 'Gary', region: 'US-IN', lat: 41.59, lng: -87.35, expected: 'America/Chicago' },
    { city: 'El Paso', region: 'US-TX', lat: 31.78, lng: -106.44, expected: 'America/Denver' },
    { city: 'Honolulu', region: 'US-HI', lat: 21.31, lng: -157.85, expected: 'Pacific/Honolulu' },
  ])(
    'an address in $city gets the zone $expected from its position',
    async ({ expected, ...place }, { server }) => {
      const user = await createUser(server);

      const address = await user.post('/api/me/addresses', {
        ...HOME,
        ...place,
        timeZone: 'Asia/Tokyo',
      });

      expect(address.timeZone).toBe(expected);
    },
  );

  test('an address without a street is refused', async ({ server }) => {
    const user = await createUser(server);

    const response = await user.send('POST', '/api/me/addresses', { ...HOME, line1: ' ' });

    expect(response.body.fields).toEqual({ line1: 'Enter the street and number.' });
  });

  test.for([
    { region: 'US-CA' },
    { region: 'US-IN' },
    { region: 'US-ZZ' },
    { lat: 51.5, lng: -0.12 },
  ])(
    'a Chicago address with %j is refused, because its pin is outside its region',
    async (changes, { server }) => {
      const user = await createUser(server);

      const response = await user.send('POST', '/api/me/addresses', { ...HOME, ...changes });

      expect(response.body.fields).toEqual({ region: expect.stringContaining('Move the pin') });
    },
  );

  test.for(['US-KS', 'US-MO'])(
    'an address on State Line Road can be in %s',
    async (region, { server }) => {
      const user = await createUser(server);

      const address = await user.post('/api/me/addresses', {
        ...HOME,
        region,
        lat: 39.03,
        lng: -94.6075,
      });

      expect(address.region).toBe(region);
    },
  );

  test('of several first addresses saved at once, one is the default', async ({ server }) => {
    const user = await createUser(server);

    await Promise.all(Array.from({ length: 4 }, () => user.post('/api/me/addresses', HOME)));

    expect(await listDefaultAddressIds(user)).toHaveLength(1);
  });

  test('choosing another default clears the previous one', async ({ server }) => {
    const user = await createCustomer(server);
    const addressId = await createAddress(server, user.id);

    await user.put(`/api/me/addresses/${addressId}`, { ...HOME, isDefault: true });

    expect(await listDefaultAddressIds(user)).toEqual([addressId]);
  });

  test('editing the default address keeps it the default', async ({ server }) => {
    const user = await createCustomer(server);

    const address = await user.put(`/api/me/addresses/${user.addressId}`, {
      ...HOME,
      line2: 'Apt 3',
    });

    expect(address).toMatchObject({ line2: 'Apt 3', isDefault: true });
  });

  test('deleting the default address promotes another', async ({ server }) => {
    const user = await createCustomer(server);
    const addressId = await createAddress(server, user.id);

    await user.delete(`/api/me/addresses/${user.addressId}`);

    expect(await listDefaultAddressIds(user)).toEqual([addressId]);
  });

  test('the 21st address is refused', async ({ server }) => {
    const user = await createUser(server);
    await Promise.all(Array.from({ length: 19 }, () => createAddress(server, user.id)));

    expect((await user.send('POST', '/api/me/addresses', HOME)).status).toBe(201);
    expect((await user.send('POST', '/api/me/addresses', HOME)).status).toBe(409);
  });
});
