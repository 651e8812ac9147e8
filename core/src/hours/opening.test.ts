import { expect, test } from 'vitest';
import { getOpenState, getServiceDate, type KitchenSchedule } from './opening';

const FRIDAY = '2027-02-12';
const SATURDAY = '2027-02-13';
const NEXT_FRIDAY = '2027-02-19';

/** Open on Fridays from 18:00 to 02:00. */
const KITCHEN: KitchenSchedule = {
  timeZone: 'America/Chicago',
  openingHours: [{ weekday: 5, startMinute: 18 * 60, endMinute: 26 * 60 }],
  daysOff: [],
  pausedUntil: null,
};

function createChicagoTime(date: string, time: string) {
  return new Date(`${date}T${time}-06:00`);
}

test('a kitchen open on Friday from 18:00 to 02:00 is open on Saturday at 00:30', () => {
  expect(getOpenState(KITCHEN, createChicagoTime(SATURDAY, '00:30'))).toMatchObject({
    isOpen: true,
    closesAt: createChicagoTime(SATURDAY, '02:00').toISOString(),
  });
});

test.each([
  [FRIDAY, '17:59', false],
  [FRIDAY, '18:00', true],
  [SATURDAY, '01:59', true],
  [SATURDAY, '02:00', false],
])('on %s at %s isOpen is %s', (date, time, expected) => {
  expect(getOpenState(KITCHEN, createChicagoTime(date, time)).isOpen).toBe(expected);
});

test('a closed kitchen says when it next opens', () => {
  const { opensAt } = getOpenState(KITCHEN, createChicagoTime(SATURDAY, '02:00'));
  expect(opensAt).toBe(createChicagoTime(NEXT_FRIDAY, '18:00').toISOString());
});

test('a kitchen is closed between the two periods of a split day', () => {
  const lunch = { weekday: 5, startMinute: 11 * 60, endMinute: 14 * 60 };
  const kitchen = { ...KITCHEN, openingHours: [...KITCHEN.openingHours, lunch] };
  expect(getOpenState(kitchen, createChicagoTime(FRIDAY, '15:00'))).toMatchObject({
    isOpen: false,
    opensAt: createChicagoTime(FRIDAY, '18:00').toISOString(),
  });
});

test('a paused kitchen opens when the pause ends', () => {
  const pausedUntil = createChicagoTime(FRIDAY, '19:30');
  expect(
    getOpenState({ ...KITCHEN, pausedUntil }, createChicagoTime(FRIDAY, '19:00')),
  ).toMatchObject({
    isOpen: false,
    opensAt: pausedUntil.toISOString(),
  });
});

test('a pause that ends after closing lasts until the next opening', () => {
  const kitchen = { ...KITCHEN, pausedUntil: createChicagoTime(SATURDAY, '03:00') };
  const { opensAt } = getOpenState(kitchen, createChicagoTime(FRIDAY, '19:00'));
  expect(opensAt).toBe(createChicagoTime(NEXT_FRIDAY, '18:00').toISOString());
});

test("a day off also closes that day's hours past midnight", () => {
  const kitchen = { ...KITCHEN, daysOff: [FRIDAY] };
  expect(getOpenState(kitchen, createChicagoTime(SATURDAY, '00:30')).isOpen).toBe(false);
});

test('a kitchen without hours has no opening time', () => {
  const kitchen = { ...KITCHEN, openingHours: [] };
  expect(getOpenState(kitchen, createChicagoTime(FRIDAY, '19:00'))).toMatchObject({
    isOpen: false,
    opensAt: null,
  });
});

test('an always-open kitchen has no closing time, even in the week that the clocks change', () => {
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    startMinute: 0,
    endMinute: 1440,
  }));
  expect(
    getOpenState({ ...KITCHEN, openingHours }, createChicagoTime('2027-03-12', '12:00')),
  ).toMatchObject({
    isOpen: true,
    closesAt: null,
  });
});

test('opening hours follow the wall clock after the clocks go forward', () => {
  const { opensAt } = getOpenState(KITCHEN, createChicagoTime('2027-03-13', '12:00'));
  expect(opensAt).toBe('2027-03-19T23:00:00.000Z');
});

test('hours past midnight use the portions of the evening before', () => {
  expect(getServiceDate(KITCHEN, createChicagoTime(SATURDAY, '01:59'))).toBe(FRIDAY);
  expect(getServiceDate(KITCHEN, createChicagoTime(SATURDAY, '02:00'))).toBe(SATURDAY);
});
