import { API_MARKER_HEADER, type Staff } from "@novosel/domain";
import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import { FakeStaffBackend, type FakeStaffData } from "./fakeStaffBackend";

export const STAFF_PASSWORD = "correct-password";

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface FakeRequest {
  /** For example "POST /sync". */
  route: string;
  body: ReturnType<typeof JSON.parse>;
  config: InternalAxiosRequestConfig;
}

/** Returns undefined to let the fake answer. */
type Interceptor = (
  request: FakeRequest,
) => FakeResponse | undefined | Promise<FakeResponse | undefined>;

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { error: { code, message: code } } };
}

export function createFakeStaffApi(data: Partial<FakeStaffData> = {}) {
  return new FakeStaffApi(data);
}

/** The staff routes as an axios adapter. */
export class FakeStaffApi extends FakeStaffBackend {
  isOffline = false;
  isRefreshRefused = false;
  readonly requests: FakeRequest[] = [];
  readonly interceptors = new Map<string, Interceptor>();
  private tokenGeneration = 1;

  readonly adapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    if (this.isOffline) throw new AxiosError("Network Error", "ERR_NETWORK");
    const route = `${config.method!.toUpperCase()} ${config.url!.split("?")[0]}`;
    const body =
      typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, config };
    this.requests.push(request);

    const { status, data, headers } =
      (await this.interceptors.get(route)?.(request)) ?? this.respond(request);
    return {
      status,
      statusText: "",
      data: data instanceof Uint8Array ? data : JSON.stringify(data),
      headers: { [API_MARKER_HEADER]: "1", ...headers },
      config,
    };
  };

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  expireAccessTokens(): void {
    this.tokenGeneration += 1;
  }

  private respond(request: FakeRequest): FakeResponse {
    const { route, body, config } = request;
    if (route === "POST /auth/login") {
      const email = body.email.trim().toLowerCase();
      const staff = this.staffMembers.find((member) => member.email === email);
      return staff && body.password === STAFF_PASSWORD
        ? this.createSession(staff)
        : buildErrorResponse(401, "invalid_credentials");
    }
    if (route === "POST /auth/refresh") {
      const staff = this.staffMembers.find((s) => s.id === body.refreshToken);
      return staff && !this.isRefreshRefused
        ? this.createSession(staff)
        : buildErrorResponse(401, "invalid_refresh_token");
    }
    if (route === "POST /auth/logout") return { status: 204 };
    if (route === "GET /health/live") return { status: 200 };
    if (route.startsWith("GET /media/")) return buildImageResponse();
    if (/^GET \/(complexes|units)/.test(route))
      return buildErrorResponse(404, "not_found");

    const staff = this.staffMembers.find(
      (member) =>
        config.headers.Authorization === `Bearer ${this.getToken(member)}`,
    );
    return staff
      ? this.respondToStaff(staff, request)
      : buildErrorResponse(401, "invalid_access_token");
  }

  private respondToStaff(staff: Staff, request: FakeRequest): FakeResponse {
    const { route, body, config } = request;
    const id = route.split("/")[2]!;
    const succeed = (data: unknown) => ({ status: 200, data });

    if (route === "GET /me/inspections") {
      const isHistory = config.url!.includes("status=completed");
      return succeed(this.listSummaries(staff, isHistory));
    }
    if (route === "GET /me/stats") return succeed(this.getStats(staff));
    if (route === "POST /sync")
      return succeed(this.applyOperations(staff, body.operations));
    if (route === "POST /photos") {
      const remarkId = body.getAll("remarkId")[0];
      const photoId = body.getAll("photoId")[0];
      return succeed({ remoteKey: this.storePhoto(remarkId, photoId) });
    }
    if (route.startsWith("GET /photos/")) return buildImageResponse();
    if (route.startsWith("GET /templates/"))
      return succeed(this.getTemplate(id));
    if (!route.startsWith("GET /inspections/"))
      return buildErrorResponse(404, "not_found");

    const inspection = this.getInspection(id);
    if (!inspection) return buildErrorResponse(404, "inspection_not_found");
    return this.hasAccess(staff, inspection)
      ? succeed(inspection)
      : buildErrorResponse(403, "inspection_not_assigned");
  }

  private getStats(staff: Staff) {
    const history = this.listSummaries(staff, true);
    const remarkCount = history.reduce((sum, s) => sum + s.remarkCount, 0);
    return {
      completedThisMonthCount: history.length,
      completedCount: history.length,
      openCount: this.listSummaries(staff, false).length,
      averageRemarkCount: history.length ? remarkCount / history.length : null,
    };
  }

  private getToken(staff: Staff): string {
    return `${staff.id}.${this.tokenGeneration}`;
  }

  private createSession(staff: Staff): FakeResponse {
    const accessToken = this.getToken(staff);
    return {
      status: 200,
      data: { accessToken, refreshToken: staff.id, staff },
    };
  }
}

function buildImageResponse(): FakeResponse {
  return { status: 200, data: new Uint8Array([1, 2, 3]) };
}
