import { lanNetwork } from 'lan-network';

export interface DevAddresses {
  listenHost: string;
  serverUrl: string;
  customerUrl: string;
  partnerUrl: string;
}

/** The apps take the two ports after the server's. Only `isLan` opens them beyond loopback. */
export async function getDevAddresses(port: number, isLan: boolean): Promise<DevAddresses> {
  const hostname = isLan ? (await lanNetwork()).address : 'localhost';
  return {
    listenHost: isLan ? '0.0.0.0' : '127.0.0.1',
    serverUrl: `http://${hostname}:${port}`,
    customerUrl: `http://${hostname}:${port + 1}`,
    partnerUrl: `http://${hostname}:${port + 2}`,
  };
}
