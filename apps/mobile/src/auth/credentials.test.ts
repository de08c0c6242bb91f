import { buildStaff } from "../testing/workspace/builders";
import {
  buildErrorResponse,
  STAFF_PASSWORD,
} from "../testing/workspace/fakeStaffApi";
import {
  flushMicrotasks,
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../testing/workspace/setUpWorkspace";

const inspector = buildStaff();

describe("an expired access token", () => {
  it("is refreshed once for concurrent requests", async () => {
    const { api, workspace } = await setUpWorkspace();
    api.expireAccessTokens();

    const responses = await Promise.all(
      [1, 2, 3].map(() => workspace.client.get("/me/stats")),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("keeps the session when the refresh fails with a server error", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.expireAccessTokens();
    api.interceptors.set("POST /auth/refresh", () =>
      buildErrorResponse(503, "service_unavailable"),
    );

    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await workspace.sync();

    expect(phone.session.status).toBe("signedIn");
    expect(phone.queue).toMatchObject([{ status: "waiting" }]);
  });

  it("is replaced also when the new tokens cannot be stored", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.expireAccessTokens();
    phone.tokenStorage.isLocked = true;

    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await workspace.sync();

    expect(phone.queue).toEqual([]);
  });

  it("is never refreshed with a refresh token that could not be stored", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    const data = {
      accessToken: "expired",
      refreshToken: "new",
      staff: inspector,
    };
    api.interceptors.set("POST /auth/refresh", () => ({ status: 200, data }));
    api.expireAccessTokens();
    phone.tokenStorage.isLocked = true;
    await workspace.sync();

    await workspace.sync();

    const { refreshToken } = JSON.parse(phone.tokenStorage.value!);
    const request = api.listRequests("POST /auth/refresh").at(-1)!;
    expect(request.body).toEqual({ refreshToken });
  });

  it("takes the staff member's current role from the refresh", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.staffMembers = [buildStaff({ role: "head" })];
    api.expireAccessTokens();

    await workspace.sync();

    expect(phone.session).toMatchObject({ staff: { role: "head" } });
  });
});

describe("a refused refresh", () => {
  async function arrangeExpiry() {
    const setup = await setUpWorkspace();
    setup.api.expireAccessTokens();
    setup.api.isRefreshRefused = true;
    await setup.workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await flushMicrotasks();
    return setup;
  }

  it("expires the session with its count of unsynced changes, also after a relaunch", async () => {
    const { phone } = await arrangeExpiry();

    await phone.launch();

    expect(phone.session).toMatchObject({
      status: "expired",
      unsyncedCount: 1,
    });
  });

  it("delivers the kept work after the next sign-in", async () => {
    const { api, phone } = await arrangeExpiry();

    await phone.signIn(inspector.email, STAFF_PASSWORD);

    expect(api.getInspection(INSPECTION_ID).itemResults).toHaveLength(1);
  });

  it("lets the closing editor store its last text and photo", async () => {
    const { api, phone, workspace, getView } = await setUpWorkspace();
    const target = { itemId: "walls" };
    const remarkId = await workspace.startRemarkDraft(INSPECTION_ID, target);
    api.expireAccessTokens();
    api.isRefreshRefused = true;
    await workspace.sync();
    await flushMicrotasks();

    const uri = phone.fileStorage.addSourceFile();
    const photoId = await workspace.addDraftPhoto(INSPECTION_ID, remarkId, uri);
    await workspace.updateRemarkDraft(INSPECTION_ID, remarkId, { text: "Gap" });

    await phone.signIn(inspector.email, STAFF_PASSWORD);
    expect(getView().drafts).toMatchObject([
      { text: "Gap", photoIds: [photoId] },
    ]);
  });

  it("refuses the ended session's writes after the next sign-in", async () => {
    const { phone, workspace: endedWorkspace } = await arrangeExpiry();
    await phone.signIn(inspector.email, STAFF_PASSWORD);

    const result = endedWorkspace.rememberResponsible(INSPECTION_ID, "head-1");

    await expect(result).rejects.toThrow("closed");
  });
});
