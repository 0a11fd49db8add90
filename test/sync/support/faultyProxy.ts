import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const LOOPBACK = '127.0.0.1';

/** Starts a loopback TCP proxy to an emulator's port, through which a test breaks the connection. */
export async function startFaultyProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let isDroppingReplies = false;

  const server = createServer({ noDelay: true }, clientSocket => {
    const serverSocket = connect({ host: LOOPBACK, port: targetPort, noDelay: true });
    clientSocket.pipe(serverSocket);
    serverSocket.on('data', data => isDroppingReplies || clientSocket.write(data));
    for (const socket of [clientSocket, serverSocket]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        clientSocket.end();
        serverSocket.end();
      });
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  function resetConnections() {
    isDroppingReplies = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    /** Requests still reach the server, and nothing comes back until `resetConnections`. */
    dropReplies() {
      isDroppingReplies = true;
    },
    resetConnections,
    close() {
      server.close();
      resetConnections();
    },
  };
}
