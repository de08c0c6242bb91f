import { ImageManipulator } from "expo-image-manipulator";
import { resizeImage } from "./resizeImage";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockOriginal(width: number, height: number) {
  const buildImage = (uri: string) => ({
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri })),
    release: jest.fn(),
  });
  const original = buildImage("original.jpg");
  const resized = buildImage("resized.jpg");
  const context = {
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(original)
      .mockResolvedValueOnce(resized),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, original, resized };
}

it.each([
  [4000, 3000, { width: 800 }],
  [3000, 4000, { height: 800 }],
])(
  "limits the longest side of a %i by %i image",
  async (width, height, expectedSize) => {
    const { context } = mockOriginal(width, height);

    const { uri } = await resizeImage("file:///photo.heic", 800, {});

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
    expect(uri).toBe("resized.jpg");
  },
);

it("re-encodes a smaller image as JPEG without enlarging it", async () => {
  const { original } = mockOriginal(640, 480);

  await resizeImage("file:///photo.png", 800, { compress: 0.7 });

  expect(original.saveAsync).toHaveBeenCalledWith({
    compress: 0.7,
    format: "jpeg",
  });
});

it("releases the native objects when saving fails", async () => {
  const { context, original, resized } = mockOriginal(4000, 3000);
  resized.saveAsync.mockRejectedValue(new Error("No space left on device"));

  await expect(resizeImage("file:///photo.jpg", 800, {})).rejects.toThrow(
    "No space",
  );

  for (const nativeObject of [context, original, resized])
    expect(nativeObject.release).toHaveBeenCalled();
});
