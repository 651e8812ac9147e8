import { networkInterfaces } from 'node:os';

export interface DevAddresses {
  listenHost: string;
  serverUrl: string;
  customerUrl: string;
  partnerUrl: string;
}

function findLanAddress(): string | undefined {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
    ?.address;
}

/** The apps take the two ports after the server's. Only `isLan` opens them beyond loopback. */
export function getDevAddresses(port: number, isLan: boolean): DevAddresses {
  const hostname = (isLan ? findLanAddress() : undefined) ?? 'localhost';
  return {
    listenHost: isLan ? '0.0.0.0' : '127.0.0.1',
    serverUrl: `http://${hostname}:${port}`,
    customerUrl: `http://${hostname}:${port + 1}`,
    partnerUrl: `http://${hostname}:${port + 2}`,
  };
}
