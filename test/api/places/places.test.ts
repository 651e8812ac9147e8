import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readPostcodes } from '@chef-hire/server/features/places/read-postcodes';
import { describe, expect, onTestFinished } from 'vitest';
import { startIsolatedServer, startPeerServer, test } from '../../support/api-test';
import { createKitchen } from '../../support/kitchens';
import { createCustomer, createUser } from '../../support/users';

async function searchPlaces(client, query: string) {
  return (await client.get(`/api/places?q=${encodeURIComponent(query)}`)).items;
}

async function searchLabels(client, query: string) {
  return (await searchPlaces(client, query)).map((place) => place.label);
}

async function writePostalFile(content: string) {
  const directory = await mkdtemp(join(tmpdir(), 'postcodes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'postcodes.txt');
  await writeFile(path, content);
  return path;
}

describe('autocomplete', () => {
  test.for([
    ['St Louis', 'St. Louis, Missouri'],
    ['Saint Louis', 'St. Louis, Missouri'],
    ['st. louis, mo', 'St. Louis, Missouri'],
    ['02134', 'Allston, Massachusetts 02134'],
    ['02134-1234', 'Allston, Massachusetts 02134'],
    ['chi', 'Chicago, Illinois'],
    ['  CHICAGO  Ill., USA', 'Chicago, Illinois'],
    ['Chicago, IL 60622', 'Chicago, Illinois 60622'],
    ['1500 N Damen Ave, Chicago', 'Chicago, Illinois'],
    ['10001 S Western Ave Apt 2, Chicago IL', 'Chicago, Illinois'],
    ['1500 N Damen Ave, Chicago, IL 60622, United States', 'Chicago, Illinois 60622'],
    ['Portland', 'Portland, Oregon'],
    ['portland me', 'Portland, Maine'],
    ['Jackson MI', 'Jackson, Michigan'],
    ['Helena MT', 'Helena, Montana'],
    ['Mt Vernon NY', 'Mount Vernon, New York'],
    ['ft worth', 'Fort Worth, Texas'],
    ['San José', 'San Jose, California'],
    ['canon city', 'Cañon City, Colorado'],
    ['winston salem', 'Winston-Salem, North Carolina'],
    ['O’Fallon MO', "O'Fallon, Missouri"],
    ['Washington, D.C.', 'Washington, District of Columbia'],
    ['New York, NY', 'New York City, New York'],
    ['NYC', 'New York City, New York'],
    ['L.A.', 'Los Angeles, California'],
    ['bronx', 'The Bronx, New York'],
    ['N Carolina', 'North Carolina'],
    ['tx', 'Texas'],
    ['Washington State', 'Washington'],
    ['san fran ca', 'San Francisco, California'],
    ['Wicker Park, Chicago', 'Chicago, Illinois'],
    ['wicker park chicago', 'Chicago, Illinois'],
    ['wicker park chicago il', 'Chicago, Illinois'],
    ['Wicker Park, Chic', 'Chicago, Illinois'],
  ])('"%s" finds %s first', async ([query, expected], { server }) => {
    expect((await searchLabels(server.anonymous, query))[0]).toBe(expected);
  });

  test('"New York" finds the city and the state', async ({ server }) => {
    expect((await searchPlaces(server.anonymous, 'New York')).slice(0, 2)).toMatchObject([
      {
        kind: 'city',
        city: 'New York City',
        lat: expect.closeTo(40.71),
        lng: expect.closeTo(-74.01),
      },
      { kind: 'region', region: 'US-NY' },
    ]);
  });

  test('a known neighbourhood comes before its city, without its namesakes elsewhere', async ({
    server,
  }) => {
    expect(await searchLabels(server.anonymous, 'Hyde Park, Chicago')).toEqual([
      'Hyde Park, Illinois',
      'Chicago, Illinois',
    ]);
  });

  test.for(['', '%', "'", '_\\', '\0', '🍜', 'constructor', 'zzzz & !zzzz', 'nonesuch park'])(
    '%j finds nothing',
    async (query, { server }) => {
      expect(await searchPlaces(server.anonymous, query)).toEqual([]);
    },
  );

  test.for(['ho', '150', '1500 north dam', 'damen avenue'])(
    '"%s" offers a saved address first',
    async (query, { server }) => {
      const customer = await createCustomer(server);

      expect((await searchPlaces(customer, query))[0]).toMatchObject({
        kind: 'address',
        addressId: customer.addressId,
      });
    },
  );

  test('a saved address is offered only to its owner', async ({ server }) => {
    await createCustomer(server);

    for (const client of [server.anonymous, await createUser(server)]) {
      expect(await searchPlaces(client, '1500 N Dam')).toEqual([]);
    }
  });
});

describe('the nearest place', () => {
  test('a position gives its postcode, city and region', async ({ server }) => {
    expect(
      await server.anonymous.get('/api/places/nearest?lat=41.9088&lng=-87.6775'),
    ).toMatchObject({
      city: 'Chicago',
      region: 'US-IL',
      postcode: '60622',
    });
  });

  test('a position outside the served countries has none', async ({ server }) => {
    expect(
      (await server.anonymous.send('GET', '/api/places/nearest?lat=51.5&lng=-0.12')).status,
    ).toBe(404);
  });

  test.for(['91', ''])('the latitude "%s" is refused by name', async (lat, { server }) => {
    const response = await server.anonymous.send('GET', `/api/places/nearest?lat=${lat}&lng=0`);

    expect(Object.keys(response.body.fields)).toEqual(['lat']);
  });
});

test('the listed regions are those that admitted chefs serve', async ({ server }) => {
  await createKitchen(server, { serviceRegions: ['US-WI', 'US-IL'] });
  await createKitchen(server, { serviceRegions: ['US-IN'], active: false });

  expect((await server.anonymous.get('/api/regions')).items).toEqual([
    { code: 'US-IL', name: 'Illinois' },
    { code: 'US-WI', name: 'Wisconsin' },
  ]);
});

describe('importing', () => {
  test('a second start does not import again', async ({ server }) => {
    await server.db.deleteFrom('places').where('searchKey', '=', '99501').execute();

    const peer = await startPeerServer(server);

    expect(await searchPlaces(peer.anonymous, '99501')).toEqual([]);
  });

  test("new settings replace the places with another country's, and add its postal file", async () => {
    const postalFile = await writePostalFile(
      '\ufeffDE\t80331\tMünchen\tBayern\tBY\tUpper Bavaria\t091\t\t\t48.1345\t11.571\t4\r\n',
    );

    const { anonymous } = await startIsolatedServer({
      variables: { COUNTRIES: 'DE', POSTCODES_FILE: postalFile },
    });

    expect(await searchLabels(anonymous, '80331')).toEqual(['München, Bavaria 80331']);
    expect(await searchLabels(anonymous, 'Giessen')).toContain('Gießen, Hesse');
    expect(await searchLabels(anonymous, 'Chicago')).toEqual([]);
  });

  test('a postal file in another format is refused with its line number', async () => {
    const postcodesFile = await writePostalFile('zip,city,lat,lng\n');

    const records = readPostcodes({ countries: ['US'], postcodesFile });

    await expect(records.next()).rejects.toThrow('POSTCODES_FILE: line 1');
  });

  test('a missing postal file stops the start', async ({ server }) => {
    const variables = { POSTCODES_FILE: `${await writePostalFile('')}.missing` };

    await expect(startPeerServer(server, { variables })).rejects.toThrow(
      'POSTCODES_FILE: cannot read',
    );
  });
});
