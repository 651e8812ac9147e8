import type { Feature } from '../../platform/feature';
import { registerMessageRoutes } from './routes';

export { eraseMessageData, exportMessageData } from './personal-data';

export const messagesFeature: Feature = { routes: [registerMessageRoutes] };
