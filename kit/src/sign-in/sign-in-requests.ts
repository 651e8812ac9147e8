import { ApiError, fetchClient, readData, startSession } from '../data';
import { UserFacingError } from '../format';

export interface Challenge {
  id: string;
  /** As the person typed it. */
  contact: string;
}

function rethrowSignInError(error: unknown): never {
  const isUnreachable =
    error instanceof ApiError && (error.isNetworkError || error.code === 'unexpected_response');
  throw isUnreachable ? new UserFacingError("Can't reach sign-in, try again") : error;
}

export async function requestCode(contact: string): Promise<Challenge> {
  const request = fetchClient.POST('/api/auth/codes', { body: { contact } });
  const { challengeId } = await readData(request).catch(rethrowSignInError);
  return { id: challengeId, contact };
}

export async function signInWithCode(challengeId: string, code: string): Promise<void> {
  const request = fetchClient.POST('/api/auth/sessions', { body: { challengeId, code } });
  const { token } = await readData(request).catch(rethrowSignInError);
  startSession(token);
}
