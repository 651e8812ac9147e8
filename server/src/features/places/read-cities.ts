import type { Point } from '@chef-hire/core/places/geometry';
import { Piscina } from 'piscina';

export interface City extends Point {
  name: string;
  region: string;
  regionName: string;
  population: number;
}

/** Parses the world's cities in a worker thread, whose memory is returned when it ends. */
export async function readCities(countries: string[]): Promise<City[]> {
  const pool = new Piscina<string[], City[]>({
    filename: new URL('read-cities.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    execArgv: [],
  });
  try {
    return await pool.run(countries);
  } finally {
    await pool.destroy();
  }
}
