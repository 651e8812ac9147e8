export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** An error whose `message` is a sentence for the user. */
export class UserFacingError extends Error {}

/** Never returns the text of a programming error or of a native module's error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
