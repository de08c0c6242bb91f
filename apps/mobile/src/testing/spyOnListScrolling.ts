import { screen } from "@testing-library/react-native";
import { List } from "../components/ui";

/** Returns a function that gets the row that the topmost list was last asked to scroll to. */
export function spyOnListScrolling() {
  const getListProps = () => screen.UNSAFE_getAllByType(List).at(-1)!.props;
  const scrollToIndex = jest.fn();
  // The list assigns a new handle to its ref when its data changes.
  Object.defineProperty(getListProps().ref, "current", {
    get: () => ({ scrollToIndex }),
    set: () => undefined,
  });
  return () => getListProps().data[scrollToIndex.mock.lastCall[0].index];
}
