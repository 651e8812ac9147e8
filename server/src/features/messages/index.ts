import type { Feature } from '../../platform/feature';
import { registerReadingRoutes, registerSendingRoutes } from './routes';

export { eraseMessageData, exportMessageData } from './personal-data';

export const messagesFeature: Feature = { routes: [registerReadingRoutes, registerSendingRoutes] };
