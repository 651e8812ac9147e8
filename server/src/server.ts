import type { DestinationStream } from 'pino';
import { FEATURES } from './features';
import { createAuthenticator } from './features/auth';
import type { Context, Ports } from './platform/context';
import { createDatabase, createPool } from './platform/database/connection';
import { migrateDatabase, runWithStartupLock } from './platform/database/migrate';
import type { Feature } from './platform/feature';
import { registerAccessControl } from './platform/http/access';
import type { Api } from './platform/http/api';
import { createHttpServer } from './platform/http/http-server';
import { createMetricsServer } from './platform/http/metrics';
import { registerOpenApi } from './platform/http/openapi';
import { registerSystemRoutes } from './platform/http/system-routes';
import { QUEUE_SWEEPS } from './platform/jobs/queue-sweeps';
import { startSweeper } from './platform/jobs/sweeper';
import { createWorkerPool, migrateJobQueue, startWorker } from './platform/jobs/worker';
import { startBroadcaster } from './platform/live/broadcaster';
import { SocketRegistry } from './platform/live/socket-registry';
import { registerSocketRoute } from './platform/live/socket-route';
import { createLogger } from './platform/logger';
import { createRateLimiter } from './platform/rate-limiter';
import type { Settings } from './platform/settings';

export interface ServerOptions extends Ports {
  settings: Settings;
  /** Routes and start-up work that an entry point adds to the product's own. */
  extraFeatures?: Feature[];
  /** Scales every rate limit. */
  rateLimitMultiplier?: number;
  /** For an entry point whose clock runs fast. */
  sweepIntervalMs?: number;
  /** Standard output by default. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Runs the periodic sweeps now. */
  runSweeps(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function registerApi(
  api: Api,
  context: Context,
  features: Feature[],
  sockets: SocketRegistry,
): Promise<void> {
  const authenticateToken = createAuthenticator(context);
  await registerOpenApi(api);
  await registerSocketRoute(api, context, sockets, authenticateToken);
  registerAccessControl(api, context, authenticateToken);
  registerSystemRoutes(api, context);
  for (const registerRoutes of features.flatMap((feature) => feature.routes ?? [])) {
    registerRoutes(api, context);
  }
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {
    settings,
    extraFeatures = [],
    rateLimitMultiplier = 1,
    sweepIntervalMs,
    logDestination,
    ...ports
  } = options;
  const { databaseUrl } = settings;
  const features = [...FEATURES, ...extraFeatures];

  const logger = createLogger(settings.logLevel, logDestination);
  const pool = createPool(databaseUrl, settings.databasePoolSize, logger);
  const workerPool = createWorkerPool(databaseUrl, logger);
  const db = createDatabase(pool);
  const sockets = new SocketRegistry(ports.clock);
  const live = startBroadcaster({ db, databaseUrl, sockets, logger });
  const rateLimiter = createRateLimiter(pool, rateLimitMultiplier);
  const stopController = new AbortController();
  const context: Context = {
    ...ports,
    settings,
    db,
    logger,
    live,
    rateLimiter,
    stopSignal: stopController.signal,
  };

  const shutdownSteps = [() => pool.end(), () => workerPool.end(), () => live.stop()];
  async function stop(): Promise<void> {
    stopController.abort();
    for (const runStep of shutdownSteps.splice(0).reverse()) await runStep();
  }

  try {
    await runWithStartupLock(databaseUrl, async () => {
      await migrateJobQueue(workerPool, logger);
      await migrateDatabase(db);
      for (const feature of features) await feature.initialize?.(context);
    });

    const jobHandlers = features.flatMap((feature) => feature.jobs ?? []);
    shutdownSteps.push(startWorker(context, workerPool, jobHandlers));

    const sweeper = startSweeper(
      context,
      [...QUEUE_SWEEPS, ...features.flatMap((feature) => feature.sweeps ?? [])],
      sweepIntervalMs,
    );
    shutdownSteps.push(() => sweeper.stop());

    const http = await createHttpServer(context);
    shutdownSteps.push(() => http.close());
    await registerApi(http, context, features, sockets);

    if (settings.metricsPort !== undefined) {
      const metricsServer = createMetricsServer(http, context);
      shutdownSteps.push(() => metricsServer.close());
      await metricsServer.listen({ host: settings.metricsHost, port: settings.metricsPort });
    }
    const url = await http.listen({ host: settings.host, port: settings.port });

    return { url, context, runSweeps: () => sweeper.runSweeps(), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
