import type { Feature } from '../../platform/feature';
import { createJobHandler } from '../../platform/jobs/job';
import { PRUNE_VOCABULARY_JOB, pruneVocabulary } from './prune-vocabulary';
import { registerDiscoveryRoutes } from './routes';

export { eraseDiscoveryData, exportDiscoveryData } from './personal-data';

export const discoveryFeature: Feature = {
  routes: [registerDiscoveryRoutes],
  jobs: [createJobHandler(PRUNE_VOCABULARY_JOB, pruneVocabulary)],
};
