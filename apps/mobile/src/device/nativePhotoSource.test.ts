import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { nativePhotoSource } from "./nativePhotoSource";
import { resizeImage } from "./resizeImage";

jest.mock("expo-image-picker");
jest.mock("./resizeImage");

const picker = jest.mocked(ImagePicker);

function buildPickerResult(...uris: string[]) {
  return {
    canceled: false as const,
    assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })),
  };
}

function setCameraPermission(granted: boolean) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

beforeEach(() => jest.clearAllMocks());

describe("takePhoto", () => {
  it("returns the photo", async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockResolvedValue(
      buildPickerResult("file:///1.heic"),
    );

    expect(await nativePhotoSource.takePhoto()).toEqual({
      isPermitted: true,
      originalUris: ["file:///1.heic"],
    });
  });

  it("returns no photo when the user cancels", async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await nativePhotoSource.takePhoto()).toEqual({
      isPermitted: true,
      originalUris: [],
    });
  });

  it("does not launch the camera without permission", async () => {
    setCameraPermission(false);

    expect(await nativePhotoSource.takePhoto()).toEqual({ isPermitted: false });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it("reports the refused storage permission of Android 9 as not permitted", async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error("User rejected permissions"), {
        code: "ERR_USER_REJECTED_PERMISSIONS",
      }),
    );

    expect(await nativePhotoSource.takePhoto()).toEqual({ isPermitted: false });
  });
});

describe("pickFromLibrary", () => {
  it("asks for no permission", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult("file:///1.jpg"),
    );

    await nativePhotoSource.pickFromLibrary(3);

    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it("keeps to the limit when the picker ignores it", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult("file:///1.jpg", "file:///2.jpg", "file:///3.jpg"),
    );

    expect(await nativePhotoSource.pickFromLibrary(2)).toEqual([
      "file:///1.jpg",
      "file:///2.jpg",
    ]);
  });

  it("does not launch the picker with a limit of 0, which would mean unlimited", async () => {
    await nativePhotoSource.pickFromLibrary(0);

    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });
});

describe("takePendingPhotos", () => {
  it("returns the photos that Android kept", async () => {
    picker.getPendingResultAsync.mockResolvedValue(
      buildPickerResult("file:///1.jpg"),
    );

    expect(await nativePhotoSource.takePendingPhotos()).toEqual([
      "file:///1.jpg",
    ]);
  });

  it("returns none after a normal launch", async () => {
    picker.getPendingResultAsync.mockResolvedValue(null);

    expect(await nativePhotoSource.takePendingPhotos()).toEqual([]);
  });

  it("rejects when the picker failed", async () => {
    picker.getPendingResultAsync.mockResolvedValue({
      code: "ERR_FAILED_TO_READ_FILE",
      message: "Failed to read",
    });

    await expect(nativePhotoSource.takePendingPhotos()).rejects.toThrow(
      "ERR_FAILED_TO_READ_FILE",
    );
  });
});

describe("resizePhoto", () => {
  const resizedImage = {
    uri: "file:///resized.jpg",
    width: 2048,
    height: 1536,
  };

  it("limits the longest side to 2048 pixels", async () => {
    jest.mocked(resizeImage).mockResolvedValue(resizedImage);

    await nativePhotoSource.resizePhoto("file:///1.heic");

    expect(resizeImage).toHaveBeenCalledWith(
      "file:///1.heic",
      2048,
      expect.anything(),
    );
  });

  it("decodes one photo at a time", async () => {
    const events: string[] = [];
    jest.mocked(resizeImage).mockImplementation(async (uri) => {
      events.push(`start ${uri}`);
      await new Promise(setImmediate);
      events.push(`end ${uri}`);
      return resizedImage;
    });

    await Promise.all(["a", "b"].map(nativePhotoSource.resizePhoto));

    expect(events).toEqual(["start a", "end a", "start b", "end b"]);
  });
});

describe("deleteOriginal", () => {
  it.each([
    { directory: "cache" as const, shouldExist: false },
    { directory: "document" as const, shouldExist: true },
  ])(
    "leaves a file in the $directory directory with exists = $shouldExist",
    ({ directory, shouldExist }) => {
      const file = new File(Paths[directory], "original.jpg");
      file.create();

      nativePhotoSource.deleteOriginal(file.uri);

      expect(file.exists).toBe(shouldExist);
    },
  );
});
