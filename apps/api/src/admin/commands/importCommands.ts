import type { Command } from "commander";
import { importComplexes } from "../complexes/importComplexes.ts";
import type { CommandContext } from "../context.ts";
import { runWithMigratedDatabase } from "../database.ts";
import { describeError } from "../describeError.ts";
import type { ImportJob } from "../import/importJob.ts";
import { ImportReport } from "../import/importReport.ts";
import { printReport } from "../import/printReport.ts";
import { createProgressPrinter } from "../import/progress.ts";
import { importAssignments } from "../inspections/importAssignments.ts";
import { importChecklists } from "../inspections/importChecklists.ts";
import { importStaff } from "../staff/importStaff.ts";
import { importContacts } from "../teams/importContacts.ts";
import { importRates } from "../teams/importRates.ts";
import { importUnits } from "../units/importUnits.ts";
import {
  addComplexName,
  appendAddress,
  appendValue,
  parseEncoding,
} from "./optionParsers.ts";

export function addImportCommands(
  program: Command,
  context: CommandContext,
): void {
  function addCommand<Options>(
    name: string,
    description: string,
    runImport: (job: ImportJob<Options>) => Promise<void>,
  ): Command {
    return program
      .command(name)
      .description(description)
      .argument("<file>", "the file to import")
      .option(
        "--dry-run",
        "check the file and report the changes without writing them",
      )
      .option(
        "--encoding <name>",
        "the encoding of a text file",
        parseEncoding,
        "utf-8",
      )
      .option(
        "--sheet <name>",
        "an XLSX sheet to read (repeatable)",
        appendValue,
      )
      .option("--json", "print the report as JSON")
      .action((filePath: string, options: ImportJob<Options>["options"]) =>
        runImportCommand(context, filePath, options, runImport),
      );
  }

  addImageOptions(
    addCommand(
      "import-units",
      "import units from a Yandex Realty XML feed or a CSV or XLSX price list",
      importUnits,
    )
      .option(
        "--source-name <name>",
        "the source whose units the file replaces",
        "default",
      )
      .option(
        "--complex-name <id=name>",
        "the name of the complex with this yandex-building-id (repeatable)",
        addComplexName,
      )
      .option(
        "--skip-invalid",
        "report invalid rows and leave their units as they are",
      )
      .option(
        "--allow-bulk-unlist",
        "accept an empty file, or one that unlists over half of a complex",
      ),
  );
  addImageOptions(
    addCommand(
      "import-complexes",
      "import the descriptions, photos and sales phones of complexes",
      importComplexes,
    ),
  );
  addCommand(
    "import-staff",
    "import staff members and their teams",
    importStaff,
  );
  addCommand(
    "import-contacts",
    "import the management contacts of teams",
    importContacts,
  );
  addCommand("import-rates", "import monthly reward rates", importRates).option(
    "--overwrite-past-rate",
    "permit changing the existing rate of a past month",
  );
  addCommand(
    "import-checklists",
    "import checklists; a change makes a new version",
    importChecklists,
  );
  addCommand(
    "import-assignments",
    "assign units to inspectors",
    importAssignments,
  ).option("--reinspect", "also assign units whose inspection is completed");
}

function addImageOptions(command: Command): void {
  command
    .option("--skip-media", "copy no images and keep the stored ones")
    .option(
      "--image-directory <path>",
      "the directory of local images (default: a table's own directory; none for a feed)",
    )
    .option(
      "--allow-image-address <ip>",
      "a non-public IP address to download images from (repeatable)",
      appendAddress,
    );
}

async function runImportCommand<Options>(
  context: CommandContext,
  filePath: string,
  options: ImportJob<Options>["options"],
  runImport: (job: ImportJob<Options>) => Promise<void>,
): Promise<void> {
  const report = new ImportReport();
  const reportProgress = createProgressPrinter(context.terminal);
  try {
    await runWithMigratedDatabase(context, (database) =>
      runImport({
        ...context,
        database,
        filePath,
        options,
        report,
        reportProgress,
      }),
    );
  } catch (error) {
    printReport(context.terminal, report, options, describeError(error));
    throw error;
  }
  printReport(context.terminal, report, options);
}
