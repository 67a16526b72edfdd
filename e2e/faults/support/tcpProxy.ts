import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
export const OUTAGE_KINDS = ['hanging', 'refusing'] as const;

type OutageKind = (typeof OUTAGE_KINDS)[number];
type Address = { host: string; port: number };

/** Listens on a free loopback port, and returns the port. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Forwards each connection to the address that `getTarget` returns, or resets it if there is none. */
export async function startTcpProxy(getTarget: () => Address | undefined) {
  const openSockets = new Set<Socket>();
  const upstreamsByClient = new Map<Socket, Socket>();
  let outageKind: OutageKind | null = null;

  function trackSocket(socket: Socket) {
    openSockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => openSockets.delete(socket));
  }

  function forwardConnection(client: Socket, target: Address) {
    const upstream = connect({ ...target, noDelay: true });
    trackSocket(upstream);
    upstreamsByClient.set(client, upstream);
    client.pipe(upstream).pipe(client);
    client.on('close', () => {
      if (upstreamsByClient.delete(client)) upstream.destroy();
    });
    upstream.on('close', () => {
      if (upstreamsByClient.delete(client)) client.destroySoon();
    });
  }

  function cutConnections() {
    for (const socket of openSockets) socket.destroy();
  }

  /** Requests still reach the target, so their effects commit without the client learning of it. */
  function discardResponses() {
    for (const upstream of upstreamsByClient.values()) upstream.unpipe().resume();
  }

  /** Neither side receives data or a close again, even after `endOutage`, as when a host loses power. */
  function silenceConnections() {
    for (const socket of openSockets) socket.unpipe().pause();
    upstreamsByClient.clear();
  }

  const server = createServer({ noDelay: true }, (client) => {
    trackSocket(client);
    if (outageKind === 'hanging') return;
    const target = getTarget();
    if (target && !outageKind) forwardConnection(client, target);
    else client.resetAndDestroy();
  });

  return {
    address: `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    cutConnections,
    discardResponses,
    startOutage(kind: OutageKind) {
      outageKind = kind;
      if (kind === 'hanging') silenceConnections();
      else cutConnections();
    },
    endOutage() {
      outageKind = null;
    },
    stop() {
      server.close();
      cutConnections();
    },
  };
}

export function startUrlProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  return startTcpProxy(() => ({ host: hostname, port: Number(port || defaultPort) }));
}
