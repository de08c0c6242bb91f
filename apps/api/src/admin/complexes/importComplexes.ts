import { complexes } from "@novosel/database";
import { eq } from "drizzle-orm";
import { parseImageReferences } from "../images/importedImages.ts";
import { type ImageOptions, importImages } from "../images/importImages.ts";
import { getChangeKind } from "../import/changeKind.ts";
import {
  type ImportJob,
  readNonEmptyTable,
  runImportTransaction,
} from "../import/importJob.ts";
import {
  defineOptionalColumn,
  defineRequiredColumn,
  replaceBlank,
} from "../input/columns.ts";
import { DuplicateDetector } from "../input/duplicateDetector.ts";
import { iterateValidRows } from "../input/inputRow.ts";
import { parsePhone } from "../values/contacts.ts";
import { parseParagraphs, parseText } from "../values/text.ts";
import {
  buildComplexKey,
  loadComplexesByKey,
  parseComplexName,
} from "./complexDirectory.ts";

const COMPLEX_COLUMNS = {
  name: defineRequiredColumn(
    "name, complex, complex name, название, жк, жилой комплекс, название жк",
    parseComplexName,
  ),
  district: defineOptionalColumn("district, район", parseText),
  address: defineOptionalColumn("address, адрес", parseText),
  description: defineOptionalColumn("description, описание", parseParagraphs),
  photos: defineOptionalColumn(
    "photos, photo, images, фото, фотографии",
    parseImageReferences,
  ),
  salesPhone: defineOptionalColumn(
    "sales phone, phone, телефон, телефон продаж, телефон отдела продаж",
    parsePhone,
  ),
};

export async function importComplexes(
  job: ImportJob<ImageOptions>,
): Promise<void> {
  const rows = await readNonEmptyTable(job, COMPLEX_COLUMNS);
  const duplicates = new DuplicateDetector();
  for (const [row, { name }] of iterateValidRows(rows)) {
    duplicates.rejectDuplicate(row, "name", buildComplexKey(name));
  }
  job.report.assertNoProblems();

  const images = await importImages(
    job,
    rows.flatMap((row) => row.parsedValues.photos ?? []),
  );

  await runImportTransaction(job, async (transaction) => {
    const storedComplexes = await loadComplexesByKey(transaction);
    for (const [, input] of iterateValidRows(rows)) {
      const nameKey = buildComplexKey(input.name);
      const stored = storedComplexes.get(nameKey);
      const values = {
        name: input.name,
        district: replaceBlank(input.district, ""),
        address: replaceBlank(input.address, ""),
        description: replaceBlank(input.description, ""),
        salesPhone: input.salesPhone,
        photoMediaIds: images.resolveImages(
          input.photos,
          stored?.photoMediaIds ?? [],
        ),
      };
      const changeKind = getChangeKind(stored, values);
      job.report.counts[changeKind]++;
      if (!stored) {
        await transaction.insert(complexes).values({ ...values, nameKey });
      } else if (changeKind === "updated") {
        await transaction
          .update(complexes)
          .set({ ...values, updatedAt: new Date() })
          .where(eq(complexes.id, stored.id));
      }
    }
  });
}
