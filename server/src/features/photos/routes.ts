import { HOUR_MS } from '@chef-hire/core/common/durations';
import { idParamsSchema, idSchema } from '@chef-hire/core/common/scalars';
import { getPhotoPath, PHOTO_SIZES } from '@chef-hire/core/photos/photo-path';
import fastifyMultipart from '@fastify/multipart';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { RateLimit } from '../../platform/rate-limiter';
import { storePhoto } from './photo-rows';
import { getPhoto } from './get-photo';
import { readUpload } from './read-upload';
import { PHOTO_CONTENT_TYPE } from './resize-photo';

const tags = ['Photos'];

/** Enough for a chef who photographs a whole menu in one sitting. */
const UPLOAD_LIMIT: RateLimit = {
  name: 'photo_uploads',
  maxCount: 200,
  windowMs: HOUR_MS,
  message: "You've added a lot of photos. Try again in an hour.",
};

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });

export function registerPhotoRoutes(api: Api, context: Context): void {
  // In a scope of its own, so that no other route accepts multipart bodies.
  api.register(async (uploadApi: Api) => {
    await uploadApi.register(fastifyMultipart);
    uploadApi.post(
      '/api/photos',
      {
        schema: {
          operationId: 'uploadPhoto',
          summary: 'Upload a JPEG, PNG, WebP or HEIC photo',
          tags,
          consumes: ['multipart/form-data'],
          // For the API description only: the body is streamed, so validation sees none.
          body: z.object({ file: binarySchema }).nullish(),
          response: { 201: z.object({ id: idSchema, url: z.string() }) },
        },
      },
      async (request, reply) => {
        const { userId } = getViewer(request);
        await context.rateLimiter.consumeQuota(UPLOAD_LIMIT, userId);
        const id = await storePhoto(context, userId, await readUpload(request));
        return reply.status(201).send({ id, url: getPhotoPath(id, 'full') });
      },
    );
  });

  api.get(
    '/api/photos/:id/:size',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'getPhoto',
        summary: 'Get one size of a photo. A private photo needs a token',
        tags,
        produces: [PHOTO_CONTENT_TYPE],
        params: idParamsSchema.extend({ size: z.enum(PHOTO_SIZES) }),
        response: { 200: binarySchema },
      },
    },
    async ({ viewer, params }, reply) => {
      const photo = await getPhoto(context.db, viewer, params.id, params.size);
      if (photo.audience === 'public') reply.header('cache-control', IMMUTABLE_CACHE_CONTROL);
      return reply.type(PHOTO_CONTENT_TYPE).send(photo.content);
    },
  );
}
