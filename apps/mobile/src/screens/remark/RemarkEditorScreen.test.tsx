import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  findDescription,
  openRemark,
  renderChecklist,
  renderNewRemark,
  typeDescription,
} from "../../testing/remark/editorActions";
import { pressButton } from "../../testing/userActions";
import {
  buildInspectionUnit,
  buildRemark,
} from "../../testing/workspace/builders";

describe("saving", () => {
  it("sends the description and the severity", async () => {
    const { listServerRemarks } = await renderNewRemark();

    await typeDescription("Dent by the door");
    await fireEventAsync.press(screen.getByRole("radio", { name: "Critical" }));
    await pressButton("Save");

    await waitFor(() =>
      expect(listServerRemarks()).toMatchObject([
        { itemId: "walls", text: "Dent by the door", severity: "critical" },
      ]),
    );
  });

  it("requires a description that is not blank", async () => {
    await renderNewRemark();

    await typeDescription("  ");
    await pressButton("Save");

    expect(
      screen.getByText("Describe the defect to save this remark."),
    ).toBeOnTheScreen();
  });

  it("appends a phrase of the checklist item", async () => {
    await renderNewRemark();
    await typeDescription("Left of the door");

    await pressButton("Add to description: Hairline crack");

    expect(await findDescription()).toHaveDisplayValue(
      "Left of the door. Hairline crack",
    );
  });

  it("stays open with the text when the write fails", async () => {
    const { device } = await renderNewRemark();
    device.storage.maxTotalBytes = 0;

    await typeDescription("Dent by the door");
    await pressButton("Save");

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(await findDescription()).toHaveDisplayValue("Dent by the door");
  });

  it("offers no pin for a unit without a plan", async () => {
    await renderNewRemark({ unit: buildInspectionUnit({ planUrl: null }) });

    expect(screen.queryByText("Pin on plan")).toBeNull();
  });
});

describe("a saved remark", () => {
  it("is deleted after a confirmation", async () => {
    const { listServerRemarks } = await renderChecklist([buildRemark()]);
    await openRemark(1);

    await pressButton("Delete");
    await pressButton("Delete remark");

    await waitFor(() => expect(listServerRemarks()).toEqual([]));
  });

  it("is read-only for another author", async () => {
    await renderChecklist([
      buildRemark({ authorId: "staff-2", authorName: "Pavel Orlov" }),
    ]);

    await openRemark(1);

    expect(
      screen.getByText("Only its author can change this remark."),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /^(Save|Delete)$/ }),
    ).toBeNull();
  });

  it("loses its pin on request", async () => {
    const { listServerRemarks } = await renderChecklist([
      buildRemark({ planX: 0.2, planY: 0.4 }),
    ]);
    await openRemark(1);

    await pressButton("Remove pin");
    await pressButton("Save");

    await waitFor(() =>
      expect(listServerRemarks()).toMatchObject([{ planX: null, planY: null }]),
    );
  });
});
