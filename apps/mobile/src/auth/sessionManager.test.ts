import { ApiError } from "../api/errors";
import { buildStaff } from "../testing/workspace/builders";
import {
  createFakeStaffApi,
  STAFF_PASSWORD,
} from "../testing/workspace/fakeStaffApi";
import {
  createDeferred,
  flushMicrotasks,
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../testing/workspace/setUpWorkspace";
import { TestPhone } from "../testing/workspace/testPhone";

const inspector = buildStaff();
const colleague = buildStaff({ id: "staff-2", email: "second@example.test" });

describe("launch", () => {
  it("opens the workspace offline with an expired access token", async () => {
    const { api, phone, getView } = await setUpWorkspace();
    api.expireAccessTokens();
    api.isOffline = true;

    await phone.launch();
    await phone.workspace.sync();

    expect(phone.session).toEqual({ status: "signedIn", staff: inspector });
    expect(getView().isEditable).toBe(true);
  });

  it("stays signed in while the keychain is locked, and syncs afterwards", async () => {
    const { phone } = await setUpWorkspace();
    phone.tokenStorage.isLocked = true;
    await phone.launch();
    await phone.workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await phone.workspace.sync();

    phone.tokenStorage.isLocked = false;
    await phone.workspace.sync();

    expect(phone.session.status).toBe("signedIn");
    expect(phone.queue).toEqual([]);
  });

  it("restores the session on foreground if storage was unreadable at launch", async () => {
    const { phone } = await setUpWorkspace();
    const error = new Error("Failed to read storage file");
    jest.spyOn(phone.storage, "getItem").mockRejectedValueOnce(error);
    await phone.launch();

    phone.services.notifyForeground();
    await flushMicrotasks();

    expect(phone.session).toEqual({ status: "signedIn", staff: inspector });
  });

  it("clears tokens that survived a reinstall", async () => {
    const { phone } = await setUpWorkspace();
    phone.storage.values.clear();

    await phone.launch();

    expect(phone.session).toEqual({ status: "guest" });
    expect(phone.tokenStorage.value).toBeNull();
  });
});

describe("sign-in", () => {
  it("rejects a wrong password and stays a guest", async () => {
    const phone = new TestPhone("", createFakeStaffApi().adapter);
    await phone.launch();

    const result = phone.services.signIn(inspector.email, "wrong");

    await expect(result).rejects.toThrow(ApiError);
    expect(phone.session).toEqual({ status: "guest" });
  });
});

describe("sign-out", () => {
  it("deletes the tokens and revokes the refresh token", async () => {
    const { api, phone } = await setUpWorkspace();

    await phone.services.signOut();
    await flushMicrotasks();

    expect(phone.tokenStorage.value).toBeNull();
    expect(api.listRequests("POST /auth/logout")).toHaveLength(1);
  });

  it("aborts the request in flight", async () => {
    const { api, phone, workspace } = await setUpWorkspace();
    api.interceptors.set("POST /sync", () => createDeferred().promise);
    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await flushMicrotasks();

    await phone.services.signOut();

    const [request] = api.listRequests("POST /sync");
    expect(request!.config.signal!.aborted).toBe(true);
  });

  it("neither shows nor sends the first user's work in the second user's session", async () => {
    const staffMembers = [inspector, colleague];
    const { api, phone, workspace } = await setUpWorkspace({ staffMembers });
    api.isOffline = true;
    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await phone.services.signOut();
    api.isOffline = false;

    await phone.signIn(colleague.email, STAFF_PASSWORD);

    expect(phone.state.viewsById).toEqual({});
    expect(api.listRequests("POST /sync")).toEqual([]);
  });

  it("does not let a late refresh overwrite the next user's tokens", async () => {
    const staffMembers = [inspector, colleague];
    const { api, phone, workspace } = await setUpWorkspace({ staffMembers });
    const refresh = createDeferred();
    api.interceptors.set("POST /auth/refresh", () => refresh.promise);
    api.expireAccessTokens();
    const firstUserSync = workspace.sync();
    await flushMicrotasks();
    await phone.services.signOut();
    await phone.signIn(colleague.email, STAFF_PASSWORD);

    refresh.resolve();
    await firstUserSync;

    expect(JSON.parse(phone.tokenStorage.value!).staffId).toBe(colleague.id);
  });
});
