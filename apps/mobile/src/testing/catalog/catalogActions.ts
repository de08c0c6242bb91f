import type { Complex, Unit } from "@novosel/domain";
import { buildUnit } from "@novosel/domain/testing";
import {
  act,
  fireEventAsync,
  screen,
  within,
} from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { pressButton, pressControl } from "../userActions";
import { renderCatalog } from "./catalogTestBed";

/** Numbers the units from 1, and unless overridden prices them at 1, 2, 3… million. */
export function buildUnits(...overrides: Partial<Unit>[]): Unit[] {
  return overrides.map((fields, index) =>
    buildUnit({
      unitNumber: String(index + 1),
      price: (index + 1) * 1_000_000,
      ...fields,
    }),
  );
}

export function openTab(name: "Catalogue" | "Saved" | "Compare") {
  return pressControl("tab", new RegExp(`^${name}`));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function openComplex() {
  return pressButton(/^Brickworks Quarter/);
}

/** From the Complexes screen. */
export async function openUnitList() {
  await openComplex();
  await pressButton(/^Show \d/);
  await screen.findByRole("button", { name: /^Filters/ });
}

export async function renderUnitList(units: Unit[], complexes?: Complex[]) {
  const testBed = await renderCatalog(units, complexes);
  await openUnitList();
  return testBed;
}

export function openUnit(unitNumber: number) {
  return pressButton(new RegExp(`^Apartment ${unitNumber} ·`));
}

export function toggleCompared(unitNumber: number) {
  return pressControl(
    "checkbox",
    new RegExp(`^Compare Apartment ${unitNumber},`),
  );
}

export function toggleSaved(unitNumber: number) {
  return pressControl("checkbox", new RegExp(`^Save Apartment ${unitNumber},`));
}

/** Pulls down the last scroll view that was mounted. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
  await act(async () => refreshControl.props.onRefresh());
}

/** Returns the unit numbers of the rows or cells, in the order shown. */
export function listUnitNumbers(testId = "unit-list"): number[] {
  // FlashList recycles its cells, so their order in the tree is not their order on the screen.
  const getTop = (element): number =>
    element.props.style?.top ?? (element.parent ? getTop(element.parent) : 0);
  return within(screen.getByTestId(testId))
    .getAllByRole("button")
    .sort((left, right) => getTop(left) - getTop(right))
    .map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)));
}
