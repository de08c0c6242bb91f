import { complexes } from "@novosel/database";
import { expect, it } from "vitest";
import { buildImage } from "../../infra/media/testing/images.ts";
import { buildFeed } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const admin = setUpTestAdmin();

function importComplexes(...lines) {
  return admin.importCsv("import-complexes", lines);
}

function getComplexes() {
  return admin.database.select().from(complexes);
}

it("stores the description, photos and sales phone", async () => {
  await admin.writeFile("cover.jpg", await buildImage());

  await importComplexes(
    "name,description,photos,sales phone",
    'Роща,"У парка.\nРядом школа.",cover.jpg,74950000001',
  );

  expect(await getComplexes()).toMatchObject([
    {
      description: "У парка.\nРядом школа.",
      photoMediaIds: [expect.any(String)],
      salesPhone: "+74950000001",
    },
  ]);
});

it("leaves the fields whose columns the file lacks", async () => {
  await importComplexes("name,district", "Роща,Северный");

  await importComplexes("name,address", "ЖК Роща,Аллея 7");

  expect(await getComplexes()).toMatchObject([
    { district: "Северный", address: "Аллея 7" },
  ]);
});

it("reports a repeated import as unchanged", async () => {
  await importComplexes("name,district,phone", "Роща,,");

  expect(await importComplexes("name,district,phone", "Роща,,")).toMatchObject({
    unchanged: 1,
  });
});

it("takes precedence over the address in a feed", async () => {
  await importComplexes("name,address", "Роща,Аллея 7");
  const feed = buildFeed({
    "building-name": "РОЩА",
    location: "<address>участок 12</address>",
  });

  await admin.importFile("import-units", "feed.xml", feed);

  expect(await getComplexes()).toMatchObject([
    { name: "Роща", address: "Аллея 7" },
  ]);
});
