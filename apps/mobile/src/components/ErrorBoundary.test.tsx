import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "../i18n/createI18n";
import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "./ui";

it("shows the screens again after a restart", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const getContent = jest.fn((): string => {
    throw new Error("Render failure");
  });
  const Content = () => <Text>{getContent()}</Text>;
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  getContent.mockReturnValue("Recovered");

  fireEvent.press(await screen.findByRole("button", { name: "Restart" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
