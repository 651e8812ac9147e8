// The casts in this file type the JSON that the SQL function refresh_chef_search writes.
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { memoize } from '@chef-hire/core/common/memoize';
import { previewDeliveryFee } from '@chef-hire/core/discovery/delivery-preview';
import type { DietaryProfile } from '@chef-hire/core/discovery/meal-suitability';
import type { ChefCard, DestinationQuery } from '@chef-hire/core/discovery/schemas';
import { getOpenState } from '@chef-hire/core/hours/opening';
import { getPublicPoint } from '@chef-hire/core/orders/delivery-area';
import { computeDistanceMeters } from '@chef-hire/core/places/geometry';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { getDeliveryRates } from '../../platform/settings';
import { createFittingMealCounter } from './count-fitting-meals';

export interface CardRow {
  summary: string;
  schedule: string;
  mealCompositions: string;
  /** Null unless the viewer has a diet or allergens. */
  viewerProfile: string | null;
  /** One name on each line. */
  matchingDishes?: string | null;
}

type ChefSummary = [
  id: string,
  displayName: string,
  specialties: string[],
  coverPhotoId: string | null,
  portraitPhotoId: string | null,
  isVerified: boolean,
  ratingAvg: number | null,
  ratingCount: number,
  hourlyRate: number | null,
  minHours: number,
  mealCount: number,
  offersDelivery: boolean,
  deliveryRadiusMeters: number,
  baseLat: number,
  baseLng: number,
  pausedUntilMs: number,
];

type Schedule = [
  timeZone: string,
  daysOff: string[],
  periods: [weekday: number, startMinute: number, endMinute: number][],
];

/** It is keyed by the content that it reads, so a result cannot go stale. */
const getOpenStateOfMinute = memoize(
  (epochMinute: number, pausedUntilMs: number, scheduleJson: string) => {
    const [timeZone, daysOff, periods] = JSON.parse(scheduleJson) as Schedule;
    const openingHours = periods.map(([weekday, startMinute, endMinute]) => ({
      weekday,
      startMinute,
      endMinute,
    }));
    const schedule = { timeZone, daysOff, openingHours, pausedUntil: new Date(pausedUntilMs) };
    return getOpenState(schedule, new Date(epochMinute * MINUTE_MS));
  },
);

/** The `chef_search` columns of a `CardRow`. The viewer's profile comes along to save a round trip. */
export function selectCardColumns(
  viewerId: string | RawBuilder<string | null>,
): RawBuilder<unknown> {
  const viewerProfile = sql`(
    select json_build_object('dietaryTags', dietary_tags, 'allergens', allergens)::text
    from users where id = ${viewerId} and (dietary_tags <> '{}' or allergens <> '{}')
  )`;
  return sql`
    summary, schedule, ${viewerProfile} as viewer_profile,
    case when ${viewerProfile} is null then '' else meal_compositions end as meal_compositions
  `;
}

export function presentChefCards(
  { clock, settings }: Context,
  rows: CardRow[],
  { lat, lng }: DestinationQuery,
): ChefCard[] {
  const nowMs = clock.now().getTime();
  const rates = getDeliveryRates(settings);
  const destination = lat === undefined || lng === undefined ? null : { lat, lng };
  const profile = JSON.parse(rows[0]?.viewerProfile ?? 'null') as DietaryProfile | null;
  const countFittingMeals = profile && createFittingMealCounter(profile);

  return rows.map((row) => {
    const [
      id,
      displayName,
      specialties,
      coverPhotoId,
      portraitPhotoId,
      isVerified,
      ratingAvg,
      ratingCount,
      hourlyRate,
      minHours,
      mealCount,
      offersDelivery,
      deliveryRadiusMeters,
      baseLat,
      baseLng,
      pausedUntilMs,
    ] = JSON.parse(row.summary) as ChefSummary;
    const area = { offersDelivery, deliveryRadiusMeters, baseLat, baseLng };
    return {
      id,
      displayName,
      specialties,
      coverPhotoId,
      portraitPhotoId,
      isVerified,
      ratingAvg,
      ratingCount,
      hourlyRate,
      minHours,
      mealCount,
      offersDelivery,
      openState: getOpenStateOfMinute(
        Math.floor(nowMs / MINUTE_MS),
        pausedUntilMs > nowMs ? pausedUntilMs : 0,
        row.schedule,
      ),
      distanceMeters:
        destination && Math.round(computeDistanceMeters(getPublicPoint(area), destination)),
      deliveryFee: destination && previewDeliveryFee(area, destination, rates),
      fittingMealCount: countFittingMeals?.(row.mealCompositions) ?? null,
      matchingDishes: row.matchingDishes?.split('\n') ?? [],
    };
  });
}
