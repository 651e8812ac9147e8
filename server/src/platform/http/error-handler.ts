import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { ApiError, RateLimitError } from '../errors';

const MAX_REPORTED_FIELD_COUNT = 50;

function convertValidationErrors(
  issues: FastifySchemaValidationError[],
  requestPart: string,
): ApiError {
  const messagesByField = new Map<string, string>();
  for (const issue of issues.slice(0, MAX_REPORTED_FIELD_COUNT)) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || requestPart;
    if (!messagesByField.has(field)) {
      messagesByField.set(field, issue.message ?? 'Check this value.');
    }
  }
  const [firstMessage = 'Check what you entered.'] = messagesByField.values();
  return new ApiError(400, 'invalid_input', firstMessage, Object.fromEntries(messagesByField));
}

/** Fastify's own messages are replaced because they can quote the request. */
function convertToApiError(error: FastifyError): ApiError {
  if (error.validation) {
    return convertValidationErrors(error.validation, error.validationContext ?? 'body');
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError(413, 'too_large', 'This is too large to send.');
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, 'malformed_request', "We couldn't read this request.");
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = error instanceof ApiError ? error : convertToApiError(error);
  if (apiError.statusCode === 500) request.log.error({ err: error }, 'Request failed');
  if (apiError instanceof RateLimitError) {
    reply.header('retry-after', Math.ceil(apiError.retryAfterMs / SECOND_MS));
  }

  const body: ErrorBody = {
    code: apiError.code,
    message: apiError.message,
    fields: apiError.fields,
  };
  reply.status(apiError.statusCode).type('application/json').send(body);
}
