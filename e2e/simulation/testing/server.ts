import { storeCatalogImage } from "@novosel/api/infra/media/catalogImages";
import { buildImage } from "@novosel/api/infra/media/testing/images";
import {
  AccessTokenService,
  ExpiringAccessTokenService,
} from "@novosel/api/modules/authentication/accessToken.service";
import { startTestApplication } from "@novosel/api/testing/testApi";
import {
  createTestDatabase,
  insertInspection,
  insertStaffMember,
  insertTeam,
} from "@novosel/database/testing";
import { MemoryMediaStorage } from "@novosel/dev-api/memoryMediaStorage";
import type { InspectionDetail } from "@novosel/domain";
import { createManualClock } from "@novosel/mobile/testing/doubles/manualClock";
import { TestPhone } from "@novosel/mobile/testing/workspace/testPhone";
import axios, { type AxiosAdapter } from "axios";
import { randomUUID } from "node:crypto";

export const PASSWORD = "simulation-password";

/** PASSWORD under argon2id at its lowest cost: each seed signs in about ten times. */
const PASSWORD_HASH =
  "$argon2id$v=19$m=1024,t=1,p=1$zscte9F4p749E1wKAxGleQ$OfMdSobF01BoAF457jYWcyfOpjVZbPv+vXGJuTNg8xI";

export type Server = Awaited<ReturnType<typeof startServer>>;
export type Team = Awaited<ReturnType<Server["insertTeam"]>>;
export type Member = Team["head"];

/** Production tokens under a key that can change, which expires all of them at once. */
class RotatingAccessTokenService extends AccessTokenService {
  private current = new ExpiringAccessTokenService(randomUUID());

  issueToken(staffId: string) {
    return this.current.issueToken(staffId);
  }

  getVerificationKey() {
    return this.current.getVerificationKey();
  }

  rotateKey() {
    this.current = new ExpiringAccessTokenService(randomUUID());
  }
}

/** Starts the real API on a loopback port and a database of its own. */
export async function startServer() {
  const { database, drop } = await createTestDatabase();
  const mediaStorage = new MemoryMediaStorage();
  const accessTokenService = new RotatingAccessTokenService();
  const image = await buildImage();
  const planMediaId = await storeCatalogImage(mediaStorage, image);
  // A week ago, so that a correct phone clock can advance without overtaking the server's.
  const phoneStartTime = Date.now() - 7 * 24 * 60 * 60 * 1000;
  const sendHttp = axios.getAdapter("http");

  async function listen() {
    const options = { database, mediaStorage, accessTokenService };
    const api = await startTestApplication(options);
    await api.application.listen(0, "127.0.0.1");
    return { ...api, url: await api.application.getUrl() };
  }
  let api = await listen();

  return {
    database,
    mediaStorage,
    expireAccessTokens: () => accessTokenService.rotateKey(),

    /** Delivers the request over HTTP even if its sender has given up on it. */
    send: ((config) =>
      sendHttp({
        ...config,
        baseURL: api.url,
        headers: config.headers.concat(),
        proxy: false,
        signal: undefined,
        onUploadProgress: undefined,
      })) as AxiosAdapter,

    async launchPhone(adapter: AxiosAdapter) {
      const phone = new TestPhone(
        api.url,
        adapter,
        createManualClock(phoneStartTime),
      );
      phone.photoBytes = new Uint8Array(image);
      await phone.launch();
      return phone;
    },

    async insertTeam() {
      const { id: teamId } = await insertTeam(database);
      const insertMember = (role: "inspector" | "head") =>
        insertStaffMember(database, {
          teamId,
          role,
          passwordHash: PASSWORD_HASH,
        });
      return {
        inspector: await insertMember("inspector"),
        colleague: await insertMember("inspector"),
        head: await insertMember("head"),
      };
    },

    /** Returns the id of a new inspection with a plan and the items "walls" and "windows". */
    async assignInspection({ id: inspectorId }: { id: string }) {
      const overrides = { inspectorId, planMediaId };
      return (await insertInspection(database, overrides)).id;
    },

    async getDetail(caller: { id: string }, inspectionId: string) {
      const token = accessTokenService.issueToken(caller.id);
      const response = await api.request(null, {
        url: `/inspections/${inspectionId}`,
        headers: { authorization: `Bearer ${token}` },
      });
      return response.json<InspectionDetail>();
    },

    async restart() {
      await api.close();
      api = await listen();
    },

    async close() {
      await api.close();
      await drop();
    },
  };
}
