import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { createI18n } from "../../i18n/createI18n";
import { Sheet } from "./Sheet";

const i18n = createI18n("en");

function buildSheet(props: Partial<Parameters<typeof Sheet>[0]>) {
  return (
    <I18nextProvider i18n={i18n}>
      <Sheet isOpen title="Filters" onClose={jest.fn()} {...props}>
        {null}
      </Sheet>
    </I18nextProvider>
  );
}

it("asks to close on Android's back button", async () => {
  const onClose = jest.fn();
  render(buildSheet({ onClose }));

  fireEvent(await screen.findByTestId("modal"), "requestClose");

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("reports its dismissal once", async () => {
  const onDismissed = jest.fn();
  render(buildSheet({ onDismissed }));

  await screen.rerenderAsync(buildSheet({ onDismissed, isOpen: false }));

  expect(onDismissed).toHaveBeenCalledTimes(1);
});
