import type { AxiosResponse } from "axios";
import { beforeAll } from "vitest";
import {
  createNetworkError,
  getRoute,
  type RequestConfig,
} from "./httpFaults.ts";
import { type Member, PASSWORD, type Server, startServer } from "./server.ts";

type Interceptor = (config: RequestConfig) => Promise<AxiosResponse>;

/** Starts one server for the test file, and returns the function that arranges each test. */
export function useScenario() {
  let server: Server;
  beforeAll(async () => {
    server = await startServer();
    return () => server.close();
  });

  return async function arrangeScenario() {
    const team = await server.insertTeam();
    const inspectionId = await server.assignInspection(team.inspector);
    const signInOnNewPhone = (member: Member) =>
      connectPhone(server, member, inspectionId);
    return {
      ...team,
      ...(await signInOnNewPhone(team.inspector)),
      server,
      inspectionId,
      signInOnNewPhone,
      getServerDetail: () => server.getDetail(team.head, inspectionId),
    };
  };
}

async function connectPhone(
  server: Server,
  member: Member,
  inspectionId: string,
) {
  const connection = createConnection(server);
  const phone = await server.launchPhone(connection.adapter);
  await phone.signIn(member.email, PASSWORD);
  await phone.workspace.loadInspection(inspectionId);
  return {
    phone,
    connection,
    getView: () => phone.state.viewsById[inspectionId]!,

    /** Makes the edits without a connection and waits until their sync has failed. */
    async editOffline<Result>(edit: () => Promise<Result>) {
      connection.isOffline = true;
      const result = await edit();
      await phone.workspace.sync();
      return result;
    },

    reconnect() {
      connection.isOffline = false;
      return phone.workspace.handleReconnect();
    },

    setItemState: (state: "ok" | "defect", itemId = "walls") =>
      phone.workspace.setItemStates(inspectionId, [{ itemId, state }]),
  };
}

function createConnection(server: Server) {
  const nextInterceptors = new Map<string, Interceptor>();

  const connection = {
    isOffline: false,
    /** While set, answers every request. */
    interceptor: null as Interceptor | null,

    interceptNext(route: string, interceptor: Interceptor) {
      nextInterceptors.set(route, interceptor);
    },

    /** The server handles the route's next request, and then the connection drops. */
    loseNextResponse(route: string) {
      connection.interceptNext(route, async (config) => {
        await server.send(config);
        connection.isOffline = true;
        throw createNetworkError();
      });
    },

    /** Resolves when the route's next request is in flight; `release` lets it reach the server. */
    holdNextRequest(route: string) {
      return new Promise<{ release: () => Promise<void> }>((onRequest) =>
        connection.interceptNext(
          route,
          (config) =>
            new Promise((respond) =>
              onRequest({
                release: async () => respond(await server.send(config)),
              }),
            ),
        ),
      );
    },

    async adapter(config: RequestConfig) {
      if (connection.isOffline) throw createNetworkError();
      const route = getRoute(config);
      const send =
        nextInterceptors.get(route) ?? connection.interceptor ?? server.send;
      nextInterceptors.delete(route);
      return send(config);
    },
  };
  return connection;
}
