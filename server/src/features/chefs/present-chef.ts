import { getApplicationStatus, listIncompleteSteps } from '@chef-hire/core/chefs/application';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { getOpenState } from '@chef-hire/core/hours/opening';
import type { Database } from '../../platform/database/connection';
import { listRegionsByCode } from '../places';
import type { Chef } from './chef-rows';

/** Copies an allow-list of columns, so that a new private column cannot leak. */
export async function presentChefProfile(
  db: Database,
  chef: Chef,
  now: Date,
): Promise<ChefProfile> {
  return {
    id: chef.id,
    displayName: chef.displayName,
    bio: chef.bio,
    specialties: chef.specialties,
    dietaryTags: chef.dietaryTags,
    portraitPhotoId: chef.portraitPhotoId,
    photoIds: chef.photoIds,
    verifiedAt: chef.verifiedAt?.toISOString() ?? null,
    ratingAvg: chef.ratingAvg,
    ratingCount: chef.ratingCount,
    serviceRegions: await listRegionsByCode(db, chef.serviceRegions),
    baseLat: chef.baseLat,
    baseLng: chef.baseLng,
    timeZone: chef.timeZone,
    offersDelivery: chef.offersDelivery,
    deliveryRadiusMeters: chef.deliveryRadiusMeters,
    minSubtotal: chef.minSubtotal,
    openingHours: chef.openingHours,
    openState: getOpenState(chef, now),
    offersBooking: chef.offersBooking,
    hourlyRate: chef.hourlyRate,
    minHours: chef.minHours,
    guestFee: chef.guestFee,
    includesIngredients: chef.includesIngredients,
    bookingHours: chef.bookingHours,
    travelLimitMeters: chef.travelLimitMeters,
  };
}

export async function presentKitchen(db: Database, chef: Chef, now: Date): Promise<Kitchen> {
  return {
    ...(await presentChefProfile(db, chef, now)),
    address: chef.kitchenAddress,
    pausedUntil: chef.pausedUntil && chef.pausedUntil > now ? chef.pausedUntil.toISOString() : null,
    daysOff: chef.daysOff,
    travelBufferMinutes: chef.travelBufferMinutes,
    permitNumber: chef.permitNumber,
    hasIdPhoto: chef.idPhotoId !== null,
    hasSelfiePhoto: chef.selfiePhotoId !== null,
    status: getApplicationStatus(chef),
    incompleteSteps: listIncompleteSteps(chef),
    submittedAt: chef.submittedAt?.toISOString() ?? null,
    rejectionReason: chef.rejectionReason,
    suspensionReason: chef.suspensionReason,
  };
}
