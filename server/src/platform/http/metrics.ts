import { SECOND_MS } from '@chef-hire/core/common/durations';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import type { Api } from './api';

function registerGauge(
  registry: Registry,
  name: string,
  help: string,
  readValue: () => number | Promise<number>,
): void {
  const gauge = new Gauge({
    name,
    help,
    registers: [],
    async collect() {
      this.set(await readValue());
    },
  });
  registry.registerMetric(gauge);
}

/** NaN while the database is down, so that the other metrics can still be scraped. */
async function countDueJobs({ db }: Context): Promise<number> {
  const query = sql<{
    count: number;
  }>`select count(*) from graphile_worker.jobs where run_at <= now() and attempts < max_attempts`;
  const result = await query.execute(db).catch(() => null);
  return result?.rows[0]?.count ?? NaN;
}

/** Measures `http`, and returns a separate server for `/metrics` so that they stay off the public port. */
export function createMetricsServer(http: Api, context: Context): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauge(
    registry,
    'chef_hire_open_sockets',
    'Open websockets on this server',
    () => http.websocketServer.clients.size,
  );
  registerGauge(registry, 'chef_hire_due_jobs', 'Jobs that are due and unfinished', () =>
    countDueJobs(context),
  );

  const requestDuration = new Histogram({
    name: 'chef_hire_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  return Fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
