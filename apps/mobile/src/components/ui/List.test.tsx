import { act, renderAsync, screen } from "@testing-library/react-native";
import { List } from "./List";
import { Text } from "./Text";

function NameList({ names }: { names: string[] }) {
  return (
    <List
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

it("ignores a layout event that arrives after its row was removed", async () => {
  await renderAsync(<NameList names={["first", "last"]} />);
  const reportLayout = getLayoutHandler("last");
  await screen.rerenderAsync(<NameList names={["first"]} />);

  await act(async () =>
    reportLayout({ nativeEvent: { layout: { width: 390, height: 120 } } }),
  );

  expect(screen.getByText("first")).toBeOnTheScreen();
});
