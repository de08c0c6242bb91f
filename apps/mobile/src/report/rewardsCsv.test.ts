import { parse } from "papaparse";
import { buildStaffReward } from "../testing/team/builders";
import { buildStaff } from "../testing/workspace/builders";
import { buildRewardsCsv } from "./rewardsCsv";

function exportName(name: string) {
  const csv = buildRewardsCsv(
    [buildStaffReward({ staff: buildStaff({ name }) })],
    ".",
  );
  return parse(csv, { header: true, delimiter: "," }).data[0].staff;
}

it("writes a byte order mark, the header and plain integers", () => {
  expect(buildRewardsCsv([buildStaffReward()], ".")).toBe(
    "\ufeffstaff,role,completed,remarks,reward,month\r\nAnna Sokolova,inspector,3,12,4200,2031-03",
  );
});

it("separates cells with semicolons where the decimal separator is a comma", () => {
  expect(buildRewardsCsv([buildStaffReward()], ",")).toContain(
    "Anna Sokolova;inspector;3;12;4200;2031-03",
  );
});

it("leaves the reward empty without a rate", () => {
  expect(buildRewardsCsv([buildStaffReward({ rate: null })], ".")).toContain(
    "3,12,,2031-03",
  );
});

it("omits staff without a completed inspection", () => {
  const idleRow = buildStaffReward({
    staff: buildStaff({ name: "Pavel Orlov" }),
    completedCount: 0,
  });

  expect(buildRewardsCsv([buildStaffReward(), idleRow], ".")).not.toContain(
    "Pavel Orlov",
  );
});

it("keeps a name with quotes, separators and Cyrillic in one cell", () => {
  expect(exportName('Соколова, Анна; "Аня"')).toBe('Соколова, Анна; "Аня"');
});

it.each(["=1+1", "+7", "-Anna", "@Anna", "=1+1\nAnna"])(
  "keeps the name %j as text",
  (name) => {
    expect(exportName(name)).toBe(`'${name}`);
  },
);
