import type { Staff } from "@novosel/domain";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { createServices } from "../../services";
import { createHttpStub } from "../doubles/httpStub";
import {
  createTestDevice,
  renderApp,
  TEST_API_BASE_URL,
  type TestDevice,
} from "../renderApp";
import { buildInspectionDetail } from "../workspace/builders";
import { createFakeStaffApi, STAFF_PASSWORD } from "../workspace/fakeStaffApi";
import type { FakeStaffData } from "../workspace/fakeStaffBackend";

/** Leaves a session of the staff member on the device, as an earlier run of the app would. */
export async function storeSession(device: TestDevice, { email }: Staff) {
  const { staff } = createServices(TEST_API_BASE_URL, device);
  await staff.start();
  await staff.signIn(email, STAFF_PASSWORD);
  await staff.stop();
}

export async function renderSignedInApp(
  device: TestDevice,
  staff: Staff,
  options?: Parameters<typeof renderApp>[1],
) {
  await storeSession(device, staff);
  await renderApp(device, options);
}

export function createStaffTestBed(data: Partial<FakeStaffData> = {}) {
  const api = createFakeStaffApi(data);
  const http = createHttpStub(api.adapter);
  return {
    api,
    http,
    device: createTestDevice(http.adapter),
    staff: api.staffMembers[0]!,
  };
}

/** Starts the app as the first staff member of data. */
export async function renderStaffApp(data: Partial<FakeStaffData> = {}) {
  const testBed = createStaffTestBed(data);
  await renderSignedInApp(testBed.device, testBed.staff);
  return testBed;
}

export function findInspectionCard(unitTitle: string) {
  return screen.findByRole("button", { name: new RegExp(`^${unitTitle},`) });
}

/** Taps the unit's card and waits for its checklist. */
export async function openInspection(unitTitle = "Apartment 214") {
  await fireEventAsync.press(await findInspectionCard(unitTitle));
  await screen.findByRole("button", { name: "Share report" });
}

/** Starts the app with one assigned inspection and opens it. */
export async function openChecklist(inspection = buildInspectionDetail()) {
  const testBed = await renderStaffApp({ inspections: [inspection] });
  await openInspection();
  return testBed;
}
