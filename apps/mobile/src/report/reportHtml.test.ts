import { createI18n } from "../i18n/createI18n";
import { createRecord } from "../offline/records/record";
import { buildInspectionView } from "../offline/view/inspectionView";
import {
  buildInspectionDetail,
  buildInspectionUnit,
  buildRemark,
  buildStaff,
  buildTemplate,
} from "../testing/workspace/builders";
import { buildReportHtml } from "./reportHtml";

const CREATED_AT = "2027-01-12T12:00:00.000Z";
const IMAGE = {
  dataUri: "data:image/jpeg;base64,AAAA",
  width: 800,
  height: 600,
};

function buildReport(
  detail = {},
  { images = {}, language = "en", template = buildTemplate() } = {},
) {
  const record = createRecord({
    snapshot: buildInspectionDetail(detail),
    template,
    fetchedAt: CREATED_AT,
  });
  return buildReportHtml(
    buildInspectionView(record, buildStaff()),
    { plan: IMAGE, photosById: new Map(), ...images },
    createI18n(language),
    CREATED_AT,
  );
}

function getText(html: string): string {
  return html
    .split("<body>")[1]
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
}

const COMPLETED = {
  status: "completed",
  startedAt: "2027-01-10T12:00:00.000Z",
  completedAt: "2027-01-11T12:00:00.000Z",
  responsibleName: "Mikhail Gromov",
};

it("names the unit, its address, the dates and the people", () => {
  const text = getText(buildReport(COMPLETED));

  expect(text).toContain("Apartment 214, Terracotta Park 12 Park Street");
  expect(text).toMatch(/Started 1\d Jan 2027, [\d:]+ Completed 1\d Jan 2027/);
  expect(text).toContain(
    "Inspector Anna Sokolova Responsible person Mikhail Gromov",
  );
});

it("is a draft until the inspection is completed", () => {
  expect(getText(buildReport({ status: "in_progress" }))).toContain("Draft");
  expect(getText(buildReport(COMPLETED))).not.toContain("Draft");
});

it("counts each section's items and lists its remark numbers", () => {
  const html = buildReport({
    itemResults: [
      { itemId: "walls", state: "defect" },
      { itemId: "windows", state: "ok" },
    ],
    remarks: [
      buildRemark(),
      buildRemark({ id: "remark-2", sequenceNumber: 4 }),
    ],
  });

  expect(getText(html)).toContain(
    "Walls and ceilings 2 0 1 1 1, 4 Windows and doors 1 1 0 0 Total 3 1 1 1",
  );
});

it("gives a remark's number, severity, item and text", () => {
  const html = buildReport({ remarks: [buildRemark({ sequenceNumber: 7 })] });

  expect(getText(html)).toContain(
    "7 Major Walls and ceilings · Walls are even Crack above the sockets",
  );
});

it("says when there are no remarks", () => {
  expect(getText(buildReport())).toContain("No remarks were recorded.");
});

it("pins only the remarks that have coordinates, as percentages of the plan", () => {
  const remarks = [
    buildRemark({ planX: 0, planY: 0.625 }),
    buildRemark({ id: "remark-2", sequenceNumber: 2 }),
  ];

  const pinStyles = buildReport({ remarks }).match(
    /left: [\d.]+%; top: [\d.]+%/g,
  );

  expect(pinStyles).toEqual(["left: 0.00%; top: 62.50%"]);
});

it("has no plan section for a unit without a plan", () => {
  const html = buildReport(
    { unit: buildInspectionUnit({ planUrl: null }) },
    { images: { plan: null } },
  );

  expect(getText(html)).not.toContain("Floor plan");
});

it("marks a plan that is not on the phone", () => {
  expect(getText(buildReport({}, { images: { plan: null } }))).toContain(
    "The floor plan was not available",
  );
});

it("inlines the photos that it has and marks the others as missing", () => {
  const photos = ["photo-1", "photo-2"].map((id) => ({ id, remoteKey: id }));
  const photosById = new Map([
    ["photo-1", { ...IMAGE, dataUri: "data:image/jpeg;base64,/9j/" }],
    ["photo-2", null],
  ]);

  const html = buildReport(
    { remarks: [buildRemark({ photos })] },
    { images: { photosById } },
  );

  expect(html.match(/<img class="photo" src="[^"]*"/g)).toEqual([
    '<img class="photo" src="data:image/jpeg;base64,/9j/"',
  ]);
  expect(html.match(/Photo missing/g)).toHaveLength(1);
});

it("has a signature line for each party", () => {
  expect(getText(buildReport(COMPLETED))).toMatch(
    /Signatures Inspector Anna Sokolova .* Responsible person Mikhail Gromov .* Buyer .* Builder&#39;s representative/,
  );
});

it("escapes every text that a user or a feed supplied", () => {
  const markup = "<u>";
  const template = buildTemplate({
    sections: [
      { id: "s", title: markup, items: [{ id: "walls", text: markup }] },
    ],
  });
  const unit = buildInspectionUnit({
    complexName: markup,
    complexAddress: markup,
    unitNumber: markup,
    building: markup,
  });
  const remarks = [buildRemark({ text: markup, authorName: markup })];

  const html = buildReport(
    { unit, remarks, inspectorName: markup, responsibleName: markup },
    { template },
  );

  expect(html).not.toContain(markup);
  expect(html).toContain("&lt;u&gt;");
});

it("is written in the app's language", () => {
  const html = buildReport({}, { language: "ru" });

  expect(html).toContain('<html lang="ru">');
  expect(getText(html)).toContain("Акт осмотра при приёмке Квартира 214");
});
