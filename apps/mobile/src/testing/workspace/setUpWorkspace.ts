import { createFakeStaffApi, STAFF_PASSWORD } from "./fakeStaffApi";
import type { FakeStaffData } from "./fakeStaffBackend";
import { TestPhone } from "./testPhone";

export const INSPECTION_ID = "inspection-1";
export const MARK_WALLS_OK = [{ itemId: "walls", state: "ok" as const }];

/** Returns a phone on which the first staff member has signed in and downloaded everything. */
export async function setUpWorkspace(data: Partial<FakeStaffData> = {}) {
  const api = createFakeStaffApi(data);
  const phone = new TestPhone("https://api.example.test", api.adapter);
  await phone.launch();
  await phone.signIn(api.staffMembers[0]!.email, STAFF_PASSWORD);
  api.requests.length = 0;

  const getView = () => phone.state.viewsById[INSPECTION_ID]!;
  return { api, phone, workspace: phone.workspace, getView };
}

/** Resolves when all work that needs no timer has ended: the doubles use only microtasks. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function createDeferred<Value = undefined>() {
  let resolve!: (value?: Value) => void;
  const promise = new Promise<Value | undefined>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
