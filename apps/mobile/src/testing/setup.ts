import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

// Only native modules and layout measurement are replaced: lists, pager and navigation are real.

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("expo-localization", () => ({
  useLocales: jest.fn(),
  getLocales: jest.fn(),
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  get default() {
    return jest.requireActual("./doubles/ModalDouble").ModalDouble;
  },
}));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields before it unmounts, so timers of lists and tabs would fire outside act().
afterEach(cleanupAsync);
