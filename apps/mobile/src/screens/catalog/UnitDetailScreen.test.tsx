import { buildComplex } from "@novosel/domain/testing";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  buildUnits,
  openUnit,
  openUnitList,
  renderUnitList,
  typeText,
} from "../../testing/catalog/catalogActions";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton } from "../../testing/userActions";

async function renderUnit(unitFields = {}, complex = buildComplex()) {
  const [unit] = buildUnits({ price: 10_000_000, ...unitFields });
  const testBed = await renderUnitList([unit], [complex]);
  await openUnit(1);
  await screen.findByRole("heading", { name: "Apartment 1" });
  return { ...testBed, unit };
}

describe("content", () => {
  it("shows every field and characteristic", async () => {
    await renderUnit({
      characteristics: [{ label: "Finish", value: "White box" }],
    });

    for (const text of [
      "10,000,000 ₽",
      "200,000 ₽/m²",
      "2-room apartment in Brickworks Quarter",
      "12 Kiln Lane, Moscow · Building 1 · Section 1",
      "50.0 m²",
      "7 of 12",
      "Q2 2099",
      "White box",
    ])
      expect(screen.getByText(text)).toBeVisible();
  });

  it("selects the thumbnail of the page that was swiped to", async () => {
    await renderUnit();

    await fireEventAsync(screen.getByTestId("pager"), "pageSelected", {
      nativeEvent: { position: 1 },
    });

    expect(screen.getByRole("tab", { name: "Photo 1" })).toBeSelected();
  });

  it("opens the plan in the full-screen viewer", async () => {
    await renderUnit();

    await pressButton("Open full screen: Floor plan");

    expect(await screen.findByText("1 of 2")).toBeVisible();
  });

  it("has a placeholder when the unit has neither a plan nor photos", async () => {
    await renderUnit({ planUrl: null, photoUrls: [] });

    expect(screen.getByText("No photos yet")).toBeVisible();
  });

  it("adds the unit to Compare", async () => {
    await renderUnit();

    await pressButton("Add to compare");
    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Compare 1" })).toBeVisible();
  });
});

describe("loading", () => {
  it("shows offline a unit that only its complex's list has loaded", async () => {
    const { http, device } = await renderUnitList(buildUnits({}));
    http.isOffline = true;
    await relaunchApp(device);
    await openUnitList();

    await openUnit(1);

    expect(
      await screen.findByText("2-room apartment in Brickworks Quarter"),
    ).toBeVisible();
    expect(await screen.findByText(/^Offline, data as of /)).toBeVisible();
  });

  it("replaces the listed price with the current one", async () => {
    const [unit] = buildUnits({});
    const { offerUnits } = await renderUnitList([unit]);
    offerUnits([{ ...unit, price: 1_250_000 }]);

    await openUnit(1);

    expect(await screen.findByText("1,250,000 ₽")).toBeVisible();
  });

  it("says when the unit was sold after the list loaded", async () => {
    const { offerUnits } = await renderUnitList(buildUnits({}));
    offerUnits([]);

    await openUnit(1);

    expect(await screen.findByText("No longer available")).toBeVisible();
    expect(screen.queryByText("Call sales")).toBeNull();
  });
});

describe("mortgage estimate", () => {
  it("shows no payment until a rate is entered", async () => {
    await renderUnit();

    expect(
      screen.getByText("Fill in all three fields to see it."),
    ).toBeVisible();
  });

  it.each([
    ["12", "88,087 ₽"],
    ["0", "33,333 ₽"],
  ])("at a rate of %s gives %s a month", async (rate, expectedPayment) => {
    await renderUnit();

    await typeText("Rate, % a year", rate);

    expect(screen.getByText(expectedPayment)).toBeVisible();
  });

  it("explains an invalid input", async () => {
    await renderUnit();

    await typeText("Term, years", "0");

    expect(screen.getByText("Enter a number from 1 to 50")).toBeVisible();
  });

  it("remembers its inputs after an offline relaunch", async () => {
    const { http, device } = await renderUnit();
    await typeText("Rate, % a year", "12");
    http.isOffline = true;
    await relaunchApp(device);
    await openUnitList();

    await openUnit(1);

    expect(await screen.findByText("88,087 ₽")).toBeVisible();
  });
});

describe("call and share", () => {
  it("dials the sales office", async () => {
    await renderUnit();
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

    await pressButton("Call sales");

    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+74950002001");
  });

  it("shows the number when the device cannot call", async () => {
    await renderUnit();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No handler"));

    await pressButton("Call sales");

    expect(await screen.findByText(/\+7 495 000-20-01/)).toBeVisible();
  });

  it("hides the call button without a number", async () => {
    await renderUnit({}, buildComplex({ salesPhone: null }));

    expect(screen.queryByText("Call sales")).toBeNull();
  });

  it("shares a summary with the unit's link", async () => {
    const { device, unit } = await renderUnit();

    await pressButton("Share this unit");

    expect(
      device.sharing.texts[0].replaceAll("\u00a0", " ").split("\n"),
    ).toEqual([
      "2-room apartment · 50.0 m² · 10,000,000 ₽",
      "Brickworks Quarter · Floor 7 of 12 · Q2 2099",
      `novosel://units/${unit.id}`,
    ]);
  });

  it("reports a failed share", async () => {
    const { device } = await renderUnit();
    device.sharing.waitForDismissal = () => Promise.reject(new Error("Failed"));

    await pressButton("Share this unit");

    expect(
      await screen.findByText("Could not share. Try again."),
    ).toBeVisible();
  });
});
