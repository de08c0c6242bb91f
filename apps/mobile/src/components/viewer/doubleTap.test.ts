import { isDoubleTap } from "./doubleTap";

const FIRST_TAP = { x: 100, y: 100, time: 0 };

it("joins two quick taps on one point", () => {
  expect(isDoubleTap(FIRST_TAP, { x: 110, y: 90, time: 300 })).toBe(true);
});

it("keeps slow taps separate", () => {
  expect(isDoubleTap(FIRST_TAP, { ...FIRST_TAP, time: 500 })).toBe(false);
});

it("keeps distant taps separate", () => {
  expect(isDoubleTap(FIRST_TAP, { x: 200, y: 100, time: 300 })).toBe(false);
});
