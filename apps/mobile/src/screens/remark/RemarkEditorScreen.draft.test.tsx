import { buildComplex } from "@novosel/domain/testing";
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import {
  openInspection,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import {
  findDescription,
  readStoredText,
  renderNewRemark,
  startRemark,
  typeDescription,
  waitForChecklist,
} from "../../testing/remark/editorActions";
import {
  receiveLink,
  relaunchApp,
  reportNetworkState,
} from "../../testing/renderApp";
import {
  findButton,
  pressButton,
  pressControl,
  selectOption,
} from "../../testing/userActions";
import { buildStaff } from "../../testing/workspace/builders";

async function goBackBySystem() {
  if (Platform.OS === "android")
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  else
    await fireEventAsync(await findDescription(), "nativeDismissCancelled", {
      nativeEvent: { dismissCount: 1 },
    });
}

describe("leaving", () => {
  it("does not ask when nothing changed", async () => {
    await renderNewRemark();

    await pressButton("Close");

    expect(await waitForChecklist()).toBeOnTheScreen();
  });

  it("does not reopen an editor that a link closed", async () => {
    await renderNewRemark();

    await receiveLink(`novosel://complexes/${buildComplex().id}`);

    expect(
      screen.queryByRole("heading", { name: /New remark|^Remark/ }),
    ).toBeNull();
  });

  it("keeps the text when the user declines to discard it", async () => {
    await renderNewRemark();
    await typeDescription("Dent by the door");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(await findDescription()).toHaveDisplayValue("Dent by the door");
  });

  it("forgets a discarded draft", async () => {
    const { device } = await renderNewRemark();
    await typeDescription("Dent by the door");
    await waitFor(() =>
      expect(readStoredText(device)).toContain("Dent by the door"),
    );

    await pressButton("Close");
    await pressButton("Discard");
    await startRemark();

    expect(await findDescription()).toHaveDisplayValue("");
  });

  it("asks on Android's back button and on the iOS swipe", async () => {
    await renderNewRemark();
    await typeDescription("Dent by the door");

    await goBackBySystem();

    expect(await findButton("Keep editing")).toBeOnTheScreen();
  });
});

describe("the draft", () => {
  it("is stored at once when the app goes to the background", async () => {
    const addListener = jest.mocked(AppState.addEventListener);
    const { device } = await renderNewRemark();
    const [, reportAppState] = addListener.mock.lastCall!;
    jest.useFakeTimers({
      doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
    });
    await fireEventAsync.changeText(
      screen.getByLabelText("Description"),
      "Dent by the door",
    );

    await act(async () => reportAppState("background"));
    jest.useRealTimers();

    expect(readStoredText(device)).toContain("Dent by the door");
  });

  it("is stored while the user types without a pause", async () => {
    const { device } = await renderNewRemark();
    jest.useFakeTimers({
      doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
    });

    for (const text of ["Dent", "Dent by", "Dent by the", "Dent by the door"]) {
      await fireEventAsync.changeText(
        screen.getByLabelText("Description"),
        text,
      );
      await act(() => jest.advanceTimersByTimeAsync(300));
    }
    jest.useRealTimers();

    expect(readStoredText(device)).toContain("Dent by");
  });

  it("reopens for a head, who starts on the Team tab", async () => {
    const { device } = await renderStaffApp({
      staffMembers: [buildStaff({ role: "head" })],
    });
    await pressControl("tab", "Inspections");
    await openInspection();
    await selectOption("Defect: Walls are even");
    await startRemark();
    await typeDescription("Dent by the door");
    await waitFor(() =>
      expect(readStoredText(device)).toContain("Dent by the door"),
    );

    await relaunchApp(device);

    expect(await findDescription()).toHaveDisplayValue("Dent by the door");
  });

  it("reopens after the app was killed", async () => {
    const { device } = await renderNewRemark();
    await typeDescription("Dent by the door");
    await waitFor(() =>
      expect(readStoredText(device)).toContain("Dent by the door"),
    );

    await relaunchApp(device);

    expect(await findDescription()).toHaveDisplayValue("Dent by the door");
    expect(screen.getByText(/^Draft restored/)).toBeOnTheScreen();
  });

  it("is kept when the session expires", async () => {
    const { api, device } = await renderNewRemark();
    await typeDescription("Dent by the door");
    await waitFor(() =>
      expect(readStoredText(device)).toContain("Dent by the door"),
    );
    api.isRefreshRefused = true;
    api.expireAccessTokens();

    await reportNetworkState(false);
    await reportNetworkState(true);
    await findButton("Sign in");

    expect(readStoredText(device)).toContain("Dent by the door");
  });
});
