import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { PRUNE_VOCABULARY_JOB, pruneVocabulary } from './prune-vocabulary';
import { registerFavouriteRoutes, registerSearchRoutes } from './routes';

export { eraseDiscoveryData, exportDiscoveryData } from './personal-data';

export const discoveryFeature: Feature = {
  routes: [registerSearchRoutes, registerFavouriteRoutes],
  jobs: [createJobHandler(PRUNE_VOCABULARY_JOB, pruneVocabulary)],
};
