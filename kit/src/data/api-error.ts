import { errorBodySchema, type ErrorBody } from '@chef-hire/core/common/errors';
import { UNEXPECTED_ERROR_MESSAGE, UserFacingError } from '../format';

/** Every failed request throws this. */
export class ApiError extends UserFacingError implements ErrorBody {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;

  constructor(status: number | null, { code, message, fields }: ErrorBody, options?: ErrorOptions) {
    super(message, options);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The server may still have processed the request. */
  get isNetworkError(): boolean {
    return this.status === null;
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  const message = "We can't reach Chef Hire. Check your connection and try again.";
  return new ApiError(null, { code: 'network_error', message, fields: {} }, { cause });
}

/** A proxy in front of the server can answer with a body of any shape. */
export async function parseErrorResponse(response: Response): Promise<ApiError> {
  const { data: body } = errorBodySchema.safeParse(await response.json().catch(() => null));
  return new ApiError(
    response.status,
    body ?? { code: 'unexpected_response', message: UNEXPECTED_ERROR_MESSAGE, fields: {} },
  );
}
