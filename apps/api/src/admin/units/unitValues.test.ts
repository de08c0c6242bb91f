import { expect, it } from "vitest";
import { parseBuilding, parseFloor, parseRoomCount } from "./unitValues.ts";

it.each([
  ["Студия", 0],
  ["2", 2],
  ["2.0", 2],
  ["3-комн.", 3],
  ["1к", 1],
])("reads the room count %j", (cell, expected) => {
  expect(parseRoomCount(cell)).toBe(expected);
});

it.each(["2.5", "-1", "2Е", "4+"])("rejects the room count %j", (cell) => {
  expect(() => parseRoomCount(cell)).toThrow("expected a number of rooms");
});

it.each([
  ["7", 7, null],
  ["−1", -1, null],
  ["2/18", 2, 18],
  ["2 из 18", 2, 18],
])("reads the floor %j", (cell, floor, floorCount) => {
  expect(parseFloor(cell)).toEqual({ floor, floorCount });
});

it.each(["2-3", "2/", "2/18/2027", "цоколь"])(
  "rejects the floor %j",
  (cell) => {
    expect(() => parseFloor(cell)).toThrow("expected a floor");
  },
);

it.each([
  ["Корпус 1", "1"],
  ["корп. 2А", "2А"],
  ["1.2", "1.2"],
  ["Корпусная", "Корпусная"],
])("reads the building %j as %j", (cell, expected) => {
  expect(parseBuilding(cell)).toBe(expected);
});
