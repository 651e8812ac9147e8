import { Tinypool } from 'tinypool';
import type { City } from './read-cities.worker';

/** Parses the world's cities in a child process, so that the server never holds them. */
export async function readCities(countries: string[]): Promise<City[]> {
  const pool = new Tinypool({
    filename: new URL('read-cities.worker.ts', import.meta.url).href,
    runtime: 'child_process',
    execArgv: ['--import', 'tsx'],
    maxThreads: 1,
  });
  try {
    // Tinypool does not carry the worker's return type.
    return (await pool.run(countries)) as City[];
  } finally {
    await pool.destroy();
  }
}
