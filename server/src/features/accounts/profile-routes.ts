import { profileInputSchema, profileSchema } from '@chef-hire/core/accounts/profile';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getProfile, updateProfile } from './profile';

const tags = ['Accounts'];

export function registerProfileRoutes(api: Api, context: Context): void {
  api.get(
    '/api/me',
    {
      schema: {
        operationId: 'getProfile',
        summary: 'Get your profile and roles',
        tags,
        response: { 200: profileSchema },
      },
    },
    (request) => getProfile(context.db, getViewer(request)),
  );

  api.patch(
    '/api/me',
    {
      schema: {
        operationId: 'updateProfile',
        summary: 'Change the given fields of your profile',
        tags,
        body: profileInputSchema.partial(),
        response: { 200: profileSchema },
      },
    },
    (request) =>
      runTransaction(context, (tx) => updateProfile(tx, getViewer(request), request.body)),
  );
}
