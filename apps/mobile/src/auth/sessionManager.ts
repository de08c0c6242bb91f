import type { Staff } from "@novosel/domain";
import { Mutex } from "async-mutex";
import type { AxiosInstance } from "axios";
import { createHttpClient, type HttpAdapter } from "../api/httpClient";
import { createSession, revokeSession } from "../api/sessions";
import { createObservable } from "../offline/observable";
import { countUnsyncedChanges } from "../offline/view/syncQueue";
import type { Workspace } from "../offline/workspace";
import { EMPTY_WORKSPACE_STATE } from "../offline/workspaceState";
import { createAuthenticatedClient } from "./authenticatedClient";
import { Credentials } from "./credentials";
import { INITIAL_STAFF_STATE, type SessionState } from "./sessionState";
import type { SessionStorage } from "./sessionStorage";

interface SessionManagerOptions {
  apiBaseUrl: string;
  httpAdapter: HttpAdapter;
  sessionStorage: SessionStorage;
  openWorkspace: (session: {
    staff: Staff;
    client: AxiosInstance;
    signal: AbortSignal;
  }) => Promise<Workspace>;
}

interface ActiveSession {
  staff: Staff;
  workspace: Workspace;
  abortController: AbortController;
  unsubscribe: () => void;
}

/**
 * Opens a new workspace and HTTP client for each session, and stops them when it ends. A late
 * response can therefore reach only the stopped workspace that sent the request.
 */
export class SessionManager {
  readonly state = createObservable(INITIAL_STAFF_STATE);
  private readonly publicClient: AxiosInstance;
  private readonly transitionMutex = new Mutex();
  private activeSession: ActiveSession | null = null;
  private latestWorkspace: Workspace | null = null;
  private hasStartFailed = false;

  constructor(private readonly options: SessionManagerOptions) {
    const { apiBaseUrl, httpAdapter } = options;
    this.publicClient = createHttpClient(apiBaseUrl, httpAdapter);
  }

  getActiveWorkspace(): Workspace | undefined {
    return this.activeSession?.workspace;
  }

  /** After a sign-out this is the stopped workspace, since screens render once more before they unmount. */
  getWorkspace(): Workspace {
    if (!this.latestWorkspace)
      throw new Error("getWorkspace requires a signed-in session");
    return this.latestWorkspace;
  }

  /** Restores the stored session without a request. Never rejects. */
  start(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      this.hasStartFailed = false;
      if (this.activeSession) return;
      const { sessionStorage } = this.options;
      try {
        const profile = await sessionStorage.readProfile();
        if (profile?.status === "signedIn")
          return await this.openSession(profile.staff);
        this.publishInactiveSession(profile ?? { status: "guest" });
        await sessionStorage.clearTokens();
      } catch {
        this.hasStartFailed = true;
        if (this.state.getState().session.status === "restoring")
          this.publishInactiveSession({ status: "guest" });
      }
    });
  }

  /** Repeats a failed start: storage is unreadable until an iPhone's first unlock. */
  async handleForeground(): Promise<void> {
    if (this.activeSession) await this.activeSession.workspace.sync();
    else if (this.hasStartFailed) await this.start();
  }

  stop(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      await this.closeSession();
      await this.latestWorkspace?.closeRecords();
      this.state.setState(INITIAL_STAFF_STATE);
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    const session = await createSession(this.publicClient, email, password);
    const { sessionStorage } = this.options;
    const { staff } = session;
    await this.transitionMutex.runExclusive(async () => {
      if (await this.closeSession())
        this.publishInactiveSession({ status: "guest" });
      await sessionStorage.writeTokens(session);
      await sessionStorage.writeProfile({ status: "signedIn", staff });
      await this.openSession(staff);
    });
  }

  /** Keeps the user's records and photos. Either removal alone ends the stored session. */
  signOut(): Promise<void> {
    const { sessionStorage } = this.options;
    return this.transitionMutex.runExclusive(async () => {
      const session = await this.closeSession();
      if (session) void this.revokeTokens(session.staff.id);
      await Promise.allSettled([
        sessionStorage.clearProfile(),
        sessionStorage.clearTokens(),
      ]);
      this.publishInactiveSession({ status: "guest" });
    });
  }

  private async openSession(staff: Staff): Promise<void> {
    const { apiBaseUrl, httpAdapter, sessionStorage } = this.options;
    await this.latestWorkspace?.closeRecords();
    const abortController = new AbortController();
    const { signal } = abortController;
    const credentials = new Credentials({
      staffId: staff.id,
      publicClient: this.publicClient,
      sessionStorage,
      signal,
      onRefresh: (currentStaff) => void this.updateStaff(signal, currentStaff),
      onExpiry: () => void this.expireSession(signal),
    });
    const client = createAuthenticatedClient({
      apiBaseUrl,
      httpAdapter,
      credentials,
      signal,
    });
    const workspace = await this.options.openWorkspace({
      staff,
      client,
      signal,
    });
    const unsubscribe = workspace.subscribe(() =>
      this.state.setState({ workspace: workspace.getState() }),
    );
    this.activeSession = { staff, workspace, abortController, unsubscribe };
    this.latestWorkspace = workspace;
    this.state.setState({
      session: { status: "signedIn", staff },
      workspace: workspace.getState(),
    });
    void workspace.sync();
  }

  private async closeSession(): Promise<ActiveSession | null> {
    const session = this.activeSession;
    this.activeSession = null;
    session?.abortController.abort();
    session?.unsubscribe();
    await session?.workspace.stopSync();
    return session;
  }

  private updateStaff(signal: AbortSignal, staff: Staff): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      if (signal.aborted) return;
      const session = { status: "signedIn", staff } as const;
      const previousSession = this.state.getState().session;
      if (JSON.stringify(session) === JSON.stringify(previousSession)) return;
      this.state.setState({ session });
      // After a failed write, the first refresh of the next launch repeats it.
      await this.options.sessionStorage.writeProfile(session).catch(() => {});
    });
  }

  private expireSession(signal: AbortSignal): Promise<void> {
    const { sessionStorage } = this.options;
    return this.transitionMutex.runExclusive(async () => {
      const closedSession = signal.aborted ? null : await this.closeSession();
      if (!closedSession) return;
      const { staff, workspace } = closedSession;
      const unsyncedCount = countUnsyncedChanges(workspace.getState());
      const session = { status: "expired", staff, unsyncedCount } as const;
      await Promise.allSettled([
        sessionStorage.writeProfile(session),
        sessionStorage.clearTokens(),
      ]);
      this.publishInactiveSession(session);
    });
  }

  private async revokeTokens(staffId: string): Promise<void> {
    try {
      const tokens = await this.options.sessionStorage.readTokens(staffId);
      if (tokens) await revokeSession(this.publicClient, tokens.refreshToken);
    } catch {
      // Offline. The phone has deleted the refresh token, which expires on the server unused.
    }
  }

  private publishInactiveSession(session: SessionState): void {
    this.state.setState({ session, workspace: EMPTY_WORKSPACE_STATE });
  }
}
