import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { nativeSharing } from "./nativeSharing";
import { resizeImage } from "./resizeImage";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("./resizeImage", () => ({ resizeImage: jest.fn() }));

const HTML = "<html><head></head><body></body></html>";

function writeCacheFile(name: string, content: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { file: new File(uri), options };
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: writeCacheFile("random-name.pdf", "%PDF").uri,
    numberOfPages: 1,
  }));
});

it("shares text as a message", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });

  await nativeSharing.shareText("Apartment 93");

  expect(share).toHaveBeenCalledWith({ message: "Apartment 93" });
});

it("shares a CSV as UTF-8 with its byte order mark", async () => {
  await nativeSharing.shareCsv("Rewards 2027-01", "\ufeffя");

  const { file, options } = getSharedFile();
  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xd1, 0x8f]);
  expect(options).toMatchObject({ mimeType: "text/csv" });
});

it("replaces an earlier export of the same name", async () => {
  await nativeSharing.shareCsv("Rewards 2027-01", "earlier figures");

  await nativeSharing.shareCsv("Rewards 2027-01", "later");

  expect(await getSharedFile().file.text()).toBe("later");
});

it("shares the printed PDF under a name without path characters", async () => {
  await nativeSharing.sharePdf("Акт Квартира 12/3, ../Парк", HTML);

  const { file, options } = getSharedFile();
  expect(file.name).toBe("Акт Квартира 12_3, ___Парк.pdf");
  expect(await file.text()).toBe("%PDF");
  expect(options).toMatchObject({ mimeType: "application/pdf" });
});

it("keeps a long name within the file system's 255 bytes", async () => {
  await nativeSharing.sharePdf("Я".repeat(300), HTML);

  expect(Buffer.byteLength(getSharedFile().file.name)).toBeLessThanOrEqual(255);
});

it("prints A4 with margins, from options on iOS and from CSS on Android", async () => {
  await nativeSharing.sharePdf("Report", HTML);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: {
        html: HTML,
        margins: { top: 42, right: 42, bottom: 42, left: 42 },
      },
      android: { html: expect.stringContaining("margin: 42pt"), textZoom: 100 },
    }),
  });
});

it("inlines a reduced image and deletes its temporary file", async () => {
  const file = writeCacheFile("reduced.jpg", "jpeg");
  jest.mocked(resizeImage).mockResolvedValue({
    uri: file.uri,
    base64: "AAAA",
    width: 800,
    height: 600,
  });

  const image = await nativeSharing.createInlineImage("file:///photo.jpg", 800);

  expect(image).toEqual({
    dataUri: "data:image/jpeg;base64,AAAA",
    width: 800,
    height: 600,
  });
  expect(file.exists).toBe(false);
});
