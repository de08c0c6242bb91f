import type { InspectionDetail, Remark } from "@novosel/domain";
import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  openInspection,
  renderStaffApp,
} from "../inspection/renderSignedInApp";
import type { TestDevice } from "../renderApp";
import { findButton, pressButton } from "../userActions";
import { buildInspectionDetail } from "../workspace/builders";

/** Opens an inspection whose item "Walls are even" is a defect. */
export async function renderChecklist(
  remarks: Remark[] = [],
  overrides: Partial<InspectionDetail> = {},
) {
  const inspection = buildInspectionDetail({
    status: "in_progress",
    itemResults: [{ itemId: "walls", state: "defect" }],
    remarks,
    ...overrides,
  });
  const testBed = await renderStaffApp({ inspections: [inspection] });
  await openInspection();
  return {
    ...testBed,
    listServerRemarks: () => testBed.api.getInspection(inspection.id).remarks,
  };
}

export async function renderNewRemark(
  overrides: Partial<InspectionDetail> = {},
) {
  const testBed = await renderChecklist([], overrides);
  await startRemark();
  return testBed;
}

export function findDescription() {
  return screen.findByLabelText("Description");
}

export async function typeDescription(text: string) {
  await fireEventAsync.changeText(await findDescription(), text);
}

export async function startRemark() {
  await pressButton("Add remark: Walls are even");
  await findDescription();
}

export async function openRemark(number: number) {
  await pressButton(new RegExp(`^Remark ${number}:`));
  await screen.findByRole("heading", { name: `Remark ${number}` });
}

export function waitForChecklist() {
  return findButton("Complete");
}

export function queuePhotos(device: TestDevice, photoCount: number) {
  const originalUris = Array.from({ length: photoCount }, () =>
    device.fileStorage.addSourceFile(),
  );
  device.photoSource.queuePhotos(originalUris);
  return originalUris;
}

export function readStoredText(device: TestDevice) {
  return [...device.storage.values.values()].join();
}
