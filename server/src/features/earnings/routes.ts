import { pageQuerySchema } from '@chef-hire/core/common/pagination';
import { earningsSchema } from '@chef-hire/core/earnings/earnings';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getOwnChef } from '../chefs';
import { getBalance } from './balances';
import { exportLedgerCsv } from './export-ledger';
import { listWeeks } from './list-weeks';

const tags = ['Earnings'];

export function registerEarningsRoutes(api: Api, { db, settings }: Context): void {
  api.get(
    '/api/kitchen/earnings',
    {
      schema: {
        operationId: 'getEarnings',
        summary: 'Get your balance and your earnings by week',
        tags,
        querystring: pageQuerySchema,
        response: { 200: earningsSchema },
      },
    },
    async (request) => {
      const chef = await getOwnChef(db, getViewer(request).userId);
      const [balance, weeks] = await Promise.all([
        getBalance(db, chef.id),
        listWeeks(db, chef, request.query.cursor),
      ]);
      return { balance, ...weeks };
    },
  );

  api.get(
    '/api/kitchen/earnings.csv',
    {
      schema: {
        operationId: 'exportEarnings',
        summary: 'Download every order, visit, refund and payout as CSV',
        tags,
        response: {
          200: {
            description: 'One row for each entry',
            content: { 'text/csv': { schema: z.string() } },
          },
        },
      },
    },
    async (request, reply) => {
      const chef = await getOwnChef(db, getViewer(request).userId);
      const csv = await exportLedgerCsv(db, chef, settings.currency);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="earnings.csv"')
        .send(csv);
    },
  );
}
