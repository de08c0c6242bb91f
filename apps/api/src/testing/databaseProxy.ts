import { once } from "node:events";
import net, { type AddressInfo } from "node:net";

/** Forwards a loopback port to the database server, so that a test can simulate its restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<net.Socket>();
  const server = net.createServer((client) => {
    const upstream = net.connect(target);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on("error", () => socket.destroy());
    }
    client.pipe(upstream).pipe(client);
  });

  async function start(port: number) {
    await once(server.listen(port, "127.0.0.1"), "listening");
  }
  await start(0);
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    start: () => start(port),
    /** Drops every connection and refuses new ones. */
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
