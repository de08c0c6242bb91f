import { selectAssignedInspections } from "../../store/workspace/selectors";
import { buildInspectionDetail } from "../../testing/workspace/builders";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";
import {
  INSPECTION_ID,
  MARK_WALLS_OK,
  setUpWorkspace,
} from "../../testing/workspace/setUpWorkspace";
import type { TestPhone } from "../../testing/workspace/testPhone";

const getList = (phone: TestPhone) =>
  selectAssignedInspections(phone.services.getState());

it("shows the list as ready offline, with local progress, after an offline launch", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.isOffline = true;
  await workspace.setItemStates(INSPECTION_ID, MARK_WALLS_OK);

  await phone.launch();
  await phone.workspace.sync();

  expect(phone.state.assignedListLoad).toBe("offline");
  expect(getList(phone)).toMatchObject([
    { offlineState: "ready", status: "in_progress", checkedItemCount: 1 },
  ]);
});

it("is not ready offline until the plan is downloaded", async () => {
  const { api, phone, workspace } = await setUpWorkspace({ inspections: [] });
  api.inspections = [buildInspectionDetail()];
  api.interceptors.set("GET /media/plan-1/full.webp", () =>
    buildErrorResponse(500, "internal_error"),
  );
  await workspace.sync();
  expect(getList(phone)).toMatchObject([{ offlineState: "missing" }]);

  api.interceptors.clear();
  await workspace.loadInspection(INSPECTION_ID);

  expect(getList(phone)).toMatchObject([{ offlineState: "ready" }]);
});

it("downloads nothing for an unchanged inspection", async () => {
  const { api, workspace } = await setUpWorkspace();

  await workspace.sync();

  expect(api.requests.map(({ route }) => route)).toEqual([
    "GET /me/inspections",
  ]);
});

it("removes a reassigned inspection that has no local work, with its files", async () => {
  const { api, phone, workspace } = await setUpWorkspace();
  api.updateInspection(INSPECTION_ID, { inspectorId: "staff-2" });

  await workspace.sync();

  expect(phone.state.viewsById).toEqual({});
  expect(phone.fileStorage.files.size).toBe(0);
});

it("keeps the ten most recently opened history inspections", async () => {
  const inspections = Array.from({ length: 12 }, (_, index) =>
    buildInspectionDetail({ id: `history-${index}`, status: "completed" }),
  );
  const { phone, workspace } = await setUpWorkspace({ inspections });
  for (const { id } of inspections) {
    phone.clock.advance(1_000);
    await workspace.loadInspection(id);
  }

  await workspace.sync();

  const expectedIds = inspections.slice(2).map(({ id }) => id);
  expect(Object.keys(phone.state.viewsById)).toEqual(expectedIds);
});

it("reports an unknown inspection as unavailable", async () => {
  const { phone, workspace } = await setUpWorkspace();

  await workspace.loadInspection("unknown");

  expect(phone.state.loadsById.unknown).toBe("unavailable");
});
