import { codeRequestSchema, sessionRequestSchema } from '@chef-hire/core/accounts/sign-in';
import { idSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { requestCode } from './request-code';
import { revokeSession } from './sessions';
import { verifyCode } from './verify-code';

const tags = ['Sign-in'];

export function registerAuthRoutes(api: Api, context: Context): void {
  api.post(
    '/api/auth/codes',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestCode',
        summary: 'Send a sign-in code to an e-mail address or phone number',
        tags,
        body: codeRequestSchema,
        response: { 201: z.object({ challengeId: idSchema }) },
      },
    },
    async (request, reply) => {
      const challengeId = await requestCode(context, request.body.contact, request.ip);
      return reply.status(201).send({ challengeId });
    },
  );

  api.post(
    '/api/auth/sessions',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'createSession',
        summary: 'Exchange a sign-in code for a session token',
        tags,
        body: sessionRequestSchema,
        response: { 201: z.object({ token: z.string() }) },
      },
    },
    async (request, reply) => {
      const token = await verifyCode(context, request.body);
      return reply.status(201).send({ token });
    },
  );

  api.delete(
    '/api/auth/sessions/current',
    {
      schema: {
        operationId: 'signOut',
        summary: 'Revoke your token, close its sockets and drop its push token',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(context, getViewer(request));
      return reply.status(204).send(null);
    },
  );
}
