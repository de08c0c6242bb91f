import {
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { Image } from "expo-image";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "../../i18n/createI18n";
import { createServices, ServicesContext } from "../../services";
import { createHttpStub } from "../../testing/doubles/httpStub";
import {
  doubleTapSurface,
  layOutZoomSurface,
  pinchSurface,
} from "../../testing/remark/zoomActions";
import { createTestDevice, TEST_API_BASE_URL } from "../../testing/renderApp";
import { ImageViewer } from "./ImageViewer";

const i18n = createI18n("en");
const CENTER = { x: 200, y: 300 };

async function renderViewer({
  imageCount = 5,
  openedIndex = 0,
  onClose = jest.fn(),
}) {
  const services = createServices(
    TEST_API_BASE_URL,
    createTestDevice(createHttpStub().adapter),
  );
  await renderAsync(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ImageViewer
          title="Photos"
          images={Array.from(
            { length: imageCount },
            (_, index) => `file:///${index}.jpg`,
          )}
          openedIndex={openedIndex}
          onClose={onClose}
          renderImage={(uri, { onLoad }) => (
            <Image source={uri} onLoad={onLoad} />
          )}
        />
      </I18nextProvider>
    </ServicesContext>,
  );
  await layOutZoomSurface(
    { width: 400, height: 600 },
    { width: 2000, height: 1000 },
  );
}

it("fits the image into the screen", async () => {
  await renderViewer({ imageCount: 1 });

  expect(screen.getByTestId("zoom-image")).toHaveStyle({
    width: 400,
    height: 200,
  });
});

it("follows a swipe", async () => {
  await renderViewer({});

  await fireEventAsync(screen.getByTestId("pager"), "pageSelected", {
    nativeEvent: { position: 1 },
  });

  expect(screen.getByText("2 of 5")).toBeOnTheScreen();
});

it("pages by button", async () => {
  await renderViewer({ openedIndex: 2 });

  await fireEventAsync.press(
    screen.getByRole("button", { name: "Previous image" }),
  );

  expect(screen.getByText("2 of 5")).toBeOnTheScreen();
});

it("mounts only the shown image and its neighbours", async () => {
  await renderViewer({ openedIndex: 2 });

  const sources = screen
    .UNSAFE_getAllByType(Image)
    .map(({ props }) => props.source);

  expect(sources).toEqual(["file:///1.jpg", "file:///2.jpg", "file:///3.jpg"]);
});

it("stops paging while zoomed", async () => {
  await renderViewer({ imageCount: 1 });

  await pinchSurface(CENTER, 2);

  expect(screen.getByTestId("pager")).toHaveProp("scrollEnabled", false);
});

it("resumes paging after a double tap on a zoomed image", async () => {
  await renderViewer({ imageCount: 1 });
  await pinchSurface(CENTER, 2);

  await doubleTapSurface(CENTER);

  expect(screen.getByTestId("pager")).toHaveProp("scrollEnabled", true);
});

it("asks to close on Android's back button", async () => {
  const onClose = jest.fn();
  await renderViewer({ onClose });

  await fireEventAsync(screen.getByTestId("modal"), "requestClose");

  expect(onClose).toHaveBeenCalledTimes(1);
});
