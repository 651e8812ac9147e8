import type { Context } from './context';
import type { Api } from './http/api';
import type { JobHandler } from './jobs/job';
import type { Sweep } from './jobs/sweeper';

/** What a feature contributes to the server. */
export interface Feature {
  /** Runs after the migrations and before the first request, on one server at a time. */
  initialize?: (context: Context) => Promise<void>;
  routes?: ((api: Api, context: Context) => void)[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
}
