import type { InspectionDetail } from "@novosel/domain";
import { createServices } from "../../services";
import { renderApp, TEST_API_BASE_URL } from "../renderApp";
import { INSPECTION_ID } from "../workspace/setUpWorkspace";
import { createStaffTestBed, storeSession } from "./renderSignedInApp";

/** Starts the app offline, on a phone that holds unsent remarks with photoCount photos each. */
export async function renderAppWithUnsentRemark(
  inspection: InspectionDetail,
  photoCount: number,
  remarkCount = 1,
) {
  const testBed = createStaffTestBed({ inspections: [inspection] });
  const { http, device } = testBed;
  await storeSession(device, testBed.staff);
  const { staff } = createServices(TEST_API_BASE_URL, device);
  await staff.start();
  const workspace = staff.getWorkspace();
  await workspace.sync();

  http.isOffline = true;
  for (let remarkIndex = 0; remarkIndex < remarkCount; remarkIndex++) {
    const remarkId = await workspace.startRemarkDraft(INSPECTION_ID, {
      itemId: "walls",
    });
    for (let index = 0; index < photoCount; index++)
      await workspace.addDraftPhoto(
        INSPECTION_ID,
        remarkId,
        device.fileStorage.addSourceFile(),
      );
    await workspace.saveRemark(INSPECTION_ID, remarkId, {
      text: "Crack by the door",
    });
  }
  await staff.stop();

  await renderApp(device);
  return testBed;
}
