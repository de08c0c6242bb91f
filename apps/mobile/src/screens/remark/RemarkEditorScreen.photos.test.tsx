import { screen, waitFor } from "@testing-library/react-native";
import {
  openRemark,
  queuePhotos,
  readStoredText,
  renderChecklist,
  renderNewRemark,
  typeDescription,
} from "../../testing/remark/editorActions";
import { relaunchApp } from "../../testing/renderApp";
import { findButton, pressButton } from "../../testing/userActions";
import { buildRemark } from "../../testing/workspace/builders";

function buildRemarkWithPhotos(photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index + 1}`,
    remoteKey: `key-${index + 1}`,
  }));
  return buildRemark({ photos });
}

describe("the camera", () => {
  it("adds a photo that uploads after saving", async () => {
    const { device, listServerRemarks } = await renderNewRemark();
    await typeDescription("Dent by the door");
    queuePhotos(device, 1);

    await pressButton("Take photo");
    await findButton("Photo 1, Pending");
    await pressButton("Save");

    await waitFor(() =>
      expect(listServerRemarks()).toMatchObject([
        { photos: [{ remoteKey: expect.any(String) }] },
      ]),
    );
  });

  it("opens only after the text is stored", async () => {
    const { device } = await renderNewRemark();
    let storedText = "";
    device.photoSource.takePhoto.mockImplementation(async () => {
      storedText = readStoredText(device);
      return { isPermitted: true, originalUris: [] };
    });

    await typeDescription("Dent by the door");
    await pressButton("Take photo");

    await waitFor(() => expect(storedText).toContain("Dent by the door"));
  });

  it("stays closed when the text cannot be stored", async () => {
    const { device } = await renderNewRemark();
    device.storage.maxTotalBytes = 0;

    await typeDescription("Dent by the door");
    await pressButton("Take photo");

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(device.photoSource.takePhoto).not.toHaveBeenCalled();
  });

  it("delivers its photo after Android killed the app", async () => {
    const { device } = await renderNewRemark();
    device.photoSource.takePhoto.mockReturnValue(new Promise(() => undefined));
    await pressButton("Take photo");
    device.photoSource.pendingUris = [device.fileStorage.addSourceFile()];

    await relaunchApp(device);

    expect(await findButton("Photo 1, Pending")).toBeOnTheScreen();
  });

  it("reports a failure to start", async () => {
    const { device } = await renderNewRemark();
    device.photoSource.takePhoto.mockRejectedValue(
      new Error("No camera app is installed"),
    );

    await pressButton("Take photo");

    expect(
      await screen.findByText("Could not get a photo. Try again."),
    ).toBeOnTheScreen();
  });
});

describe("a denied camera", () => {
  async function renderDeniedCamera() {
    const testBed = await renderNewRemark();
    testBed.device.photoSource.isCameraPermitted = false;
    await typeDescription("Dent by the door");
    await pressButton("Take photo");
    return testBed;
  }

  it("links to Settings", async () => {
    const { device } = await renderDeniedCamera();

    await pressButton("Open Settings");

    expect(device.photoSource.openSettings).toHaveBeenCalledTimes(1);
  });

  it("offers the library", async () => {
    const { device } = await renderDeniedCamera();
    queuePhotos(device, 1);

    await pressButton("Choose from library");

    expect(await findButton("Photo 1, Pending")).toBeOnTheScreen();
  });

  it("still lets the remark be saved", async () => {
    const { listServerRemarks } = await renderDeniedCamera();

    await pressButton("Continue without photos");
    await pressButton("Save");

    await waitFor(() => expect(listServerRemarks()).toHaveLength(1));
  });
});

describe("a photo that cannot be stored", () => {
  async function renderUnstoredPhoto() {
    const { device } = await renderNewRemark();
    queuePhotos(device, 1);
    device.fileStorage.isFull = true;
    await pressButton("Take photo");
    await findButton("Photo 1, Not stored, Retry");
    return device;
  }

  it("blocks saving, which would drop it", async () => {
    await renderUnstoredPhoto();

    expect(await findButton("Save")).toBeDisabled();
  });

  it("is added by a retry once there is space", async () => {
    const device = await renderUnstoredPhoto();
    device.fileStorage.isFull = false;

    await pressButton("Photo 1, Not stored, Retry");

    expect(await findButton("Photo 1, Pending")).toBeOnTheScreen();
  });
});

describe("saved photos", () => {
  it("are limited to 10", async () => {
    const { device } = await renderChecklist([buildRemarkWithPhotos(8)]);
    await openRemark(1);
    queuePhotos(device, 3);

    await pressButton("From library");
    await findButton("Photo 10, Pending");

    expect(screen.getByText("10/10")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Take photo|From library/ }),
    ).toBeNull();
  });

  it("are removed after a confirmation", async () => {
    const { listServerRemarks } = await renderChecklist([
      buildRemarkWithPhotos(2),
    ]);
    await openRemark(1);

    await pressButton("Remove photo 1");
    await pressButton("Remove photo");
    await pressButton("Save");

    await waitFor(() =>
      expect(listServerRemarks()).toMatchObject([
        { photos: [{ id: "photo-2" }] },
      ]),
    );
  });

  it("open in the viewer on the tapped one", async () => {
    await renderChecklist([buildRemarkWithPhotos(3)]);
    await openRemark(1);

    await pressButton("Photo 2, Done");

    expect(await screen.findByText("2 of 3")).toBeOnTheScreen();
  });
});
