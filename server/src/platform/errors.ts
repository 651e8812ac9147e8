import type { ErrorBody } from '@chef-hire/core/common/errors';

type FieldMessages = ErrorBody['fields'];

/** A refusal that the client receives as it is. `message` is shown to users. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields: FieldMessages = {},
  ) {
    super(message);
  }
}

/** One field holds a value that the product's rules refuse. */
export class InvalidFieldError extends ApiError {
  constructor(field: string, message: string, code = 'invalid_input') {
    super(400, code, message, { [field]: message });
  }
}

/** The apps sign out on this error and on no other. */
export class UnauthorizedError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'Sign in to continue.');
  }
}

/** The card was not charged. */
export class PaymentError extends ApiError {
  constructor(code: string, message: string) {
    super(402, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string, code = 'forbidden') {
    super(403, code, message);
  }
}

/** Also answers for another person's record, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `We couldn't find that ${resourceName}.`);
  }
}

/** The request is well formed, but the current state does not allow it. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string, fields?: FieldMessages) {
    super(409, code, message, fields);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super(429, 'rate_limited', message);
  }
}

/** An outside service is down or not configured. */
export class UnavailableError extends ApiError {
  constructor(code: string, message: string) {
    super(503, code, message);
  }
}
