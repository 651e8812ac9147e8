import { fileURLToPath } from 'node:url';

/** Where `npm run build` puts the web apps. */
export const WEB_APP_DIRECTORIES = {
  customerDirectory: fileURLToPath(new URL('../../customer/dist', import.meta.url)),
  partnerDirectory: fileURLToPath(new URL('../../partner/dist', import.meta.url)),
};
