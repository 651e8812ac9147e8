import { fetchClient } from './api-client';
import { ApiError } from './api-error';
import { endSession, useSessionStore } from './session';

/** On failure the token stays in `tokensToRevoke` for the next attempt. */
async function revokeToken(token: string): Promise<void> {
  try {
    await fetchClient.DELETE('/api/auth/sessions/current', {
      headers: { authorization: `Bearer ${token}` },
    });
  } catch (error) {
    const isAlreadyInvalid = error instanceof ApiError && error.status === 401;
    if (!isAlreadyInvalid) return;
  }
  useSessionStore.setState(({ tokensToRevoke }) => ({
    tokensToRevoke: tokensToRevoke.filter((other) => other !== token),
  }));
}

export async function revokeSignedOutTokens(): Promise<void> {
  await Promise.all(useSessionStore.getState().tokensToRevoke.map(revokeToken));
}

/** Clears the device at once. While offline, the token is revoked when the connection returns. */
export async function signOut(): Promise<void> {
  const { token, tokensToRevoke } = useSessionStore.getState();
  if (token === null) return;
  useSessionStore.setState({ tokensToRevoke: [...tokensToRevoke, token] });
  await Promise.all([endSession(), revokeSignedOutTokens()]);
}
