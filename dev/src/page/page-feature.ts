import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { formatCardNumberInput } from '@chef-hire/core/payments/format-card';
import { NotFoundError } from '@chef-hire/server/platform/errors';
import type { Feature } from '@chef-hire/server/platform/feature';
import type { Api } from '@chef-hire/server/platform/http/api';
import { Eta } from 'eta';
import { CHEF_EMAIL, COURIER_EMAIL, CUSTOMER_ADDRESS, CUSTOMER_EMAIL } from '../demo/accounts';
import type { DevAddresses } from '../dev-addresses';
import { OPERATOR_EMAIL } from '../local-settings';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../stand-ins/fake-payment-provider';
import type { Inbox } from '../stand-ins/inbox';

const PUBLIC_ROUTE = { config: { access: 'public' } } as const;

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

function registerPageRoutes(api: Api, addresses: DevAddresses, { messages }: Inbox): void {
  api.get('/', PUBLIC_ROUTE, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(
      templates.render('index', {
        ...addresses,
        messages,
        emails: {
          customer: CUSTOMER_EMAIL,
          chef: CHEF_EMAIL,
          courier: COURIER_EMAIL,
          operator: OPERATOR_EMAIL,
        },
        cards: {
          approved: formatCardNumberInput(APPROVED_CARD_NUMBER),
          declined: formatCardNumberInput(DECLINED_CARD_NUMBER),
        },
        address: CUSTOMER_ADDRESS,
      }),
    ),
  );
  api.get('/dev/inbox.json', PUBLIC_ROUTE, () => messages);
  api.get('/dev/inbox.html', PUBLIC_ROUTE, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(templates.render('inbox', { messages })),
  );
  api.get('/dev/refresh-inbox.js', PUBLIC_ROUTE, async (_request, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(new URL('refresh-inbox.js', import.meta.url))),
  );
}

/** In production the server hosts both apps, so links in mail and shared links point at it. */
function registerAppRedirects(api: Api, { customerUrl, partnerUrl }: DevAddresses): void {
  api.get('/partner/*', PUBLIC_ROUTE, (request, reply) =>
    reply.redirect(partnerUrl + request.url.slice('/partner'.length)),
  );
  api.get('/*', PUBLIC_ROUTE, (request, reply) => {
    if (/^\/(api|dev)\//.test(request.url)) throw new NotFoundError('page');
    return reply.redirect(customerUrl + request.url);
  });
}

export function createPageFeature(addresses: DevAddresses, inbox: Inbox): Feature {
  function registerRoutes(api: Api): void {
    registerPageRoutes(api, addresses, inbox);
    registerAppRedirects(api, addresses);
  }
  return { routes: [registerRoutes] };
}
