import * as z from 'zod';

export const applicationStatusSchema = z.enum([
  'draft',
  'submitted',
  'rejected',
  'admitted',
  'suspended',
]);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

interface ApplicationState {
  active: boolean;
  submittedAt: Date | null;
  rejectionReason: string | null;
  suspensionReason: string | null;
}

/** An admitted chef stays admitted while a new portrait is checked, and if that check fails. */
export function getApplicationStatus(chef: ApplicationState): ApplicationStatus {
  if (chef.suspensionReason !== null) return 'suspended';
  if (chef.active) return 'admitted';
  if (chef.submittedAt) return 'submitted';
  return chef.rejectionReason === null ? 'draft' : 'rejected';
}

export const APPLICATION_STEPS = [
  'profile',
  'photos',
  'address',
  'serviceArea',
  'documents',
] as const;
export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

/** What the applicant must do to complete each step. */
export const STEP_INSTRUCTIONS: Record<ApplicationStep, string> = {
  profile: 'Add a short bio and at least one specialty.',
  photos: 'Add a portrait that shows your face.',
  address: 'Add the address where you cook.',
  serviceArea: 'Choose at least one region.',
  documents: 'Add your permit number, a photo of your ID and a selfie.',
};

interface ApplicationContent {
  bio: string;
  specialties: readonly string[];
  portraitPhotoId: string | null;
  kitchenAddress: object | null;
  serviceRegions: readonly string[];
  permitNumber: string;
  idPhotoId: string | null;
  selfiePhotoId: string | null;
}

export function listIncompleteSteps(chef: ApplicationContent): ApplicationStep[] {
  const isComplete: Record<ApplicationStep, boolean> = {
    profile: chef.bio !== '' && chef.specialties.length > 0,
    photos: chef.portraitPhotoId !== null,
    address: chef.kitchenAddress !== null,
    serviceArea: chef.serviceRegions.length > 0,
    documents: chef.permitNumber !== '' && chef.idPhotoId !== null && chef.selfiePhotoId !== null,
  };
  return APPLICATION_STEPS.filter((step) => !isComplete[step]);
}
