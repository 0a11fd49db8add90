import { once } from 'node:events';
import { createServer } from 'node:net';
import { getPorts } from '../standIns/ports';
import { assertPortsFree, getDevAddress, getTestAddress } from './addresses';

afterEach(() => jest.restoreAllMocks());

test('the dev stack and the test stack share no port by default', () => {
  jest.replaceProperty(process, 'env', {});
  const ports = [getDevAddress(), getTestAddress()].flatMap(({ portBase }) =>
    Object.values(getPorts(portBase)),
  );
  expect(new Set(ports).size).toBe(ports.length);
});

test('TABAWAY_PORT_BASE sets the base port', () => {
  jest.replaceProperty(process, 'env', { TABAWAY_PORT_BASE: '9100' });
  expect(getDevAddress()).toEqual({ host: '127.0.0.1', portBase: 9100 });
});

test.each(['abc', '80', '9100.5', '70000'])('rejects TABAWAY_PORT_BASE=%s', setting => {
  jest.replaceProperty(process, 'env', { TABAWAY_PORT_BASE: setting });
  expect(getDevAddress).toThrow('TABAWAY_PORT_BASE must be an integer');
});

test('assertPortsFree names a busy port', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  try {
    await expect(assertPortsFree([port])).rejects.toThrow(`Port ${port} is in use.`);
  } finally {
    server.close();
  }
});
