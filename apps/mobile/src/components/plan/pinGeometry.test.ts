import { createPin, findPinAt, type Pin, stepPoint } from "./pinGeometry";

const PLAN_SIZE = { width: 200, height: 400 };
const RADIUS = 24;

function buildPin(x: number, y: number): Pin {
  return { remarkId: `${x}/${y}`, number: 1, severity: "minor", x, y };
}

it("creates a pin on the plan's corner, where both coordinates are 0", () => {
  expect(
    createPin("remark-1", {
      sequenceNumber: 1,
      severity: "minor",
      planX: 0,
      planY: 0,
    }),
  ).toMatchObject({ x: 0, y: 0 });
});

it("finds the nearest of overlapping pins", () => {
  const pins = [buildPin(0.5, 0.5), buildPin(0.55, 0.5), buildPin(0.6, 0.5)];

  expect(findPinAt(pins, { x: 0.54, y: 0.5 }, PLAN_SIZE, RADIUS)).toBe(pins[1]);
});

it("measures the radius in screen points on both axes", () => {
  const pins = [buildPin(0.5, 0.5)];

  expect(findPinAt(pins, { x: 0.6, y: 0.5 }, PLAN_SIZE, RADIUS)).toBe(pins[0]);
  expect(
    findPinAt(pins, { x: 0.5, y: 0.6 }, PLAN_SIZE, RADIUS),
  ).toBeUndefined();
});

it("does not step off the plan", () => {
  expect(stepPoint({ x: 0.02, y: 0.5 }, "left")).toEqual({ x: 0, y: 0.5 });
});
