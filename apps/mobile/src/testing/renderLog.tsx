import { act } from "@testing-library/react-native";

// A test file imports this module first, so that the app receives the recording components.

const mockRenders: string[] = [];

jest.mock("../components/ui/Touchable", () => {
  const { Touchable } = jest.requireActual("../components/ui/Touchable");
  return {
    Touchable(props) {
      mockRenders.push(props["aria-label"]);
      return <Touchable {...props} />;
    },
  };
});

jest.mock("@shopify/flash-list", () => {
  const { FlashList, ...others } = jest.requireActual("@shopify/flash-list");
  return {
    ...others,
    FlashList(props) {
      mockRenders.push("FlashList");
      return <FlashList {...props} />;
    },
  };
});

/** Returns one entry per render during action: a control's label, or "FlashList" for a list. */
export async function recordRenders(action: () => Promise<unknown>) {
  await act(async () => undefined);
  mockRenders.length = 0;
  await action();
  return [...mockRenders];
}
