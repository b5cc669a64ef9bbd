import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

export type DatabaseProxy = {
  /** The database's URL through the proxy. */
  url: string;
  /** Resets every connection, and each new one until `restore()`. */
  interrupt(): void;
  /** Keeps connections open and forwards nothing, like a network partition. */
  stall(): void;
  /** Stalls the existing connections only, like a failover to another host. */
  stallExistingConnections(): void;
  restore(): void;
  stop(): Promise<void>;
};

/** A loopback TCP proxy that simulates outages without stopping PostgreSQL. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || DEFAULT_POSTGRES_PORT),
  };
  const sockets = new Set<Socket>();
  let mode: "forwarding" | "interrupted" | "stalled" = "forwarding";

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    source.on("data", (data) => destination.write(data));
    source.on("error", () => source.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === "stalled") source.pause();
  }

  function interruptConnections(): void {
    mode = "interrupted";
    sockets.forEach((socket) => socket.destroy());
  }

  function stallExistingConnections(): void {
    sockets.forEach((socket) => socket.pause());
  }

  const server = createServer((client) => {
    if (mode === "interrupted") {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    interrupt: interruptConnections,
    stall() {
      mode = "stalled";
      stallExistingConnections();
    },
    stallExistingConnections,
    restore() {
      mode = "forwarding";
      sockets.forEach((socket) => socket.resume());
    },
    async stop() {
      interruptConnections();
      await once(server.close(), "close");
    },
  };
}
