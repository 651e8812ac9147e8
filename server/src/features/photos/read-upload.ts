import { MAX_PHOTO_BYTES, PHOTO_TOO_LARGE_MESSAGE } from '@chef-hire/core/photos/photo-limits';
import type { FastifyRequest } from 'fastify';
import { ApiError, InvalidFieldError } from '../../platform/errors';

const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, parts: 10, fieldSize: 1024 };
const MISSING_FILE_MESSAGE = "The photo didn't arrive. Choose it again.";

/** Returns the content of the multipart field `file`. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({ limits: UPLOAD_LIMITS });
    const content = await part?.toBuffer();
    if (content && part?.fieldname === 'file') return content;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(413, 'too_large', PHOTO_TOO_LARGE_MESSAGE, {
        file: PHOTO_TOO_LARGE_MESSAGE,
      });
    }
    request.log.debug({ err: error }, 'Malformed multipart body');
  }
  throw new InvalidFieldError('file', MISSING_FILE_MESSAGE);
}
