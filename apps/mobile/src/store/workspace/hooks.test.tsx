import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Provider } from "react-redux";
import { type Services, ServicesContext } from "../../services";
import {
  buildInspectionDetail,
  buildRemark,
} from "../../testing/workspace/builders";
import {
  createDeferred,
  flushMicrotasks,
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";
import * as hooks from ".";
import { createStore } from "../createStore";
import { resourceApi } from "../resourceApi";
import { connectWorkspaceToStore } from "./slices";

const REMOTE_PHOTO = { id: "photo-1", remoteKey: "key-1" };

async function setUpHooks() {
  const remarks = [buildRemark({ itemId: "windows", photos: [REMOTE_PHOTO] })];
  const setup = await setUpWorkspace({
    inspections: [
      buildInspectionDetail({
        status: "in_progress",
        startedAt: "2027-01-11T08:00:00Z",
        remarks,
      }),
    ],
  });
  const services = { staff: setup.phone.services } as Services;
  const store = createStore(services);
  connectWorkspaceToStore(services.staff, store.dispatch);

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
  }

  function renderCountedHook<Result>(useValue: () => Result) {
    const onRender = jest.fn(useValue);
    return { ...renderHook(onRender, { wrapper: Wrapper }), onRender };
  }
  return { ...setup, store, renderCountedHook };
}

it("re-renders only the tapped item for an OK tap and its sync", async () => {
  const { workspace, renderCountedHook } = await setUpHooks();
  const tappedRow = renderCountedHook(() =>
    hooks.useItemView(INSPECTION_ID, "walls"),
  );
  const otherContent = renderCountedHook(() => [
    hooks.useItemView(INSPECTION_ID, "windows"),
    hooks.useRemarkView(INSPECTION_ID, "remark-1"),
    hooks.usePhotoStatus(INSPECTION_ID, "photo-1"),
    hooks.useInspectionValue(INSPECTION_ID, (view) => view.inspection),
    hooks.useInspectionValue(INSPECTION_ID, (view) => view.template),
    hooks.useRemarkDrafts(),
    hooks.useWorkspace(),
  ]);

  await act(async () => {
    await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);
    await workspace.sync();
  });

  expect(tappedRow.result.current).toMatchObject({ state: "ok" });
  expect(otherContent.onRender).toHaveBeenCalledTimes(1);
});

it("shows the progress of the photo that is uploading", async () => {
  const { api, phone, renderCountedHook } = await setUpHooks();
  api.interceptors.set("POST /photos", ({ config }) => {
    const event = { loaded: 640, total: 1000, bytes: 640 };
    config.onUploadProgress!({ ...event, lengthComputable: true });
    return createDeferred().promise;
  });
  const { photoIds } = await phone.saveRemark(INSPECTION_ID, { photoCount: 2 });
  await flushMicrotasks();

  const { result } = renderCountedHook(() => ({
    status: hooks.usePhotoStatus(INSPECTION_ID, photoIds[0]!),
    queue: hooks.useSyncQueue(),
  }));

  expect(result.current).toMatchObject({
    status: { uploadState: "uploading", sentBytes: 640, totalBytes: 1000 },
    queue: {
      uploading: [{ photoId: photoIds[0] }],
      waiting: [{ photoId: photoIds[1] }],
    },
  });
});

it("downloads a remote photo once for several components", async () => {
  const { api, renderCountedHook } = await setUpHooks();

  const { result } = renderCountedHook(() => [
    hooks.usePhotoUri(INSPECTION_ID, "photo-1").uri,
    hooks.usePhotoUri(INSPECTION_ID, "photo-1").uri,
  ]);
  await act(flushMicrotasks);

  const localUri = expect.stringMatching(/^file:/);
  expect(result.current).toEqual([localUri, localUri]);
  expect(api.listRequests("GET /photos/key-1")).toHaveLength(1);
});

it("repeats a failed photo download on reconnect", async () => {
  const { api, store, renderCountedHook } = await setUpHooks();
  api.isOffline = true;
  const { result } = renderCountedHook(() =>
    hooks.usePhotoUri(INSPECTION_ID, "photo-1"),
  );
  await act(flushMicrotasks);
  expect(result.current).toMatchObject({ uri: null, isLoading: false });

  api.isOffline = false;
  act(() => void store.dispatch(resourceApi.internalActions.onOnline()));
  await act(flushMicrotasks);

  expect(result.current.uri).not.toBeNull();
});

it("opens a stored inspection while offline", async () => {
  const { api, renderCountedHook } = await setUpHooks();
  api.isOffline = true;

  const { result } = renderCountedHook(() =>
    hooks.useOpenInspection(INSPECTION_ID),
  );
  await act(flushMicrotasks);

  expect(result.current).toMatchObject({ isAvailable: true, load: "offline" });
});
