import { act, screen, waitFor } from "@testing-library/react-native";
import {
  openInspection,
  renderStaffApp,
} from "../testing/inspection/renderSignedInApp";
import { pressButton } from "../testing/userActions";
import {
  buildInspectionDetail,
  buildRemark,
} from "../testing/workspace/builders";

async function openInspectionWithPhoto() {
  const remarks = [
    buildRemark({ photos: [{ id: "photo-1", remoteKey: "key-1" }] }),
  ];
  const testBed = await renderStaffApp({
    inspections: [buildInspectionDetail({ status: "in_progress", remarks })],
  });
  await openInspection();
  return testBed;
}

it("shares a draft named for its unit, with the plan and the photo inline", async () => {
  const { device } = await openInspectionWithPhoto();

  await pressButton("Share report");

  await waitFor(() => expect(device.sharing.files).toHaveLength(1));
  const [{ name, content }] = device.sharing.files;
  expect(name).toBe("Draft report Apartment 214, Terracotta Park.pdf");
  expect(content.match(/src="data:image/g)).toHaveLength(2);
});

it("tells the user how many images the report lacks", async () => {
  const { device } = await openInspectionWithPhoto();
  jest
    .spyOn(device.sharing, "createInlineImage")
    .mockRejectedValue(new Error("Corrupted image data"));

  await pressButton("Share report");

  expect(
    await screen.findByText(/^2 images are not on this phone/),
  ).toBeOnTheScreen();
});

it("says when the report could not be made", async () => {
  const { device } = await openInspectionWithPhoto();
  jest
    .spyOn(device.sharing, "sharePdf")
    .mockRejectedValue(new Error("No space left on device"));

  await pressButton("Share report");

  expect(
    await screen.findByText(/^Could not make the report/),
  ).toBeOnTheScreen();
});

it("opens no share sheet after the user has left the inspection", async () => {
  const { device } = await openInspectionWithPhoto();
  let finishImage;
  const pendingImage = new Promise((resolve) => (finishImage = resolve));
  jest.spyOn(device.sharing, "createInlineImage").mockReturnValue(pendingImage);
  await pressButton("Share report");

  await pressButton("Back");
  await act(async () => finishImage({ dataUri: "", width: 1, height: 1 }));

  expect(device.sharing.files).toEqual([]);
});
