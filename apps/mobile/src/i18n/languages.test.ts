import { resolveLanguage } from "./languages";

it("follows the phone's first supported language", () => {
  expect(resolveLanguage("system", ["kk", "ru", "en"])).toBe("ru");
});

it("falls back to English when the phone has no supported language", () => {
  expect(resolveLanguage("system", ["de", null])).toBe("en");
});

it("prefers the language chosen in the app", () => {
  expect(resolveLanguage("en", ["ru"])).toBe("en");
});
