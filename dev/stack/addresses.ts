import { once } from 'node:events';
import { createServer } from 'node:net';
import { type EmulatorAddress, LOOPBACK_HOST } from '../standIns/emulatorAddress';
import { DEV_PORT_BASE, TEST_PORT_BASE } from '../standIns/ports';
import { SetupError } from './setupError';

const MIN_PORT_BASE = 1024;
const MAX_PORT_BASE = 65_500;

function readAddress(defaultPortBase: number): EmulatorAddress {
  const setting = process.env.TABAWAY_PORT_BASE;
  const portBase = setting ? Number(setting) : defaultPortBase;
  if (!Number.isInteger(portBase) || portBase < MIN_PORT_BASE || portBase > MAX_PORT_BASE) {
    throw new SetupError(
      `TABAWAY_PORT_BASE must be an integer from ${MIN_PORT_BASE} to ${MAX_PORT_BASE}, not "${setting}".`,
    );
  }
  return { host: LOOPBACK_HOST, portBase };
}

export function getDevAddress(): EmulatorAddress {
  return readAddress(DEV_PORT_BASE);
}

export function getTestAddress(): EmulatorAddress {
  return readAddress(TEST_PORT_BASE);
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer(socket => socket.destroy()).listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function findBusyPort(ports: number[]): Promise<number | null> {
  for (const port of ports) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return null;
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort !== null) {
    throw new SetupError(
      `Port ${busyPort} is in use. Stop the process that holds it, or set TABAWAY_PORT_BASE to move all ports.`,
    );
  }
}
