import { appendPhrase } from "./appendPhrase";

it.each([
  ["", "Loose plaster"],
  [" \n", "Loose plaster"],
  ["By the door ", "By the door. Loose plaster"],
  ["By the door.", "By the door. Loose plaster"],
])("appends to %j as a sentence", (text, expectedText) => {
  expect(appendPhrase(text, "Loose plaster")).toBe(expectedText);
});
