import type { Command } from "commander";
import type { CommandContext } from "../context.ts";
import { runWithMigratedDatabase } from "../database.ts";
import {
  listOpenInspections,
  reassignInspection,
} from "../inspections/inspectionOperations.ts";
import { printList } from "./printList.ts";

export function addInspectionCommands(
  program: Command,
  context: CommandContext,
): void {
  const { terminal } = context;

  program
    .command("list-inspections")
    .description("list open inspections with their ids")
    .option("--inspector <email>", "only the inspections of this staff member")
    .option("--json", "print the list as JSON")
    .action((options: { inspector?: string; json?: boolean }) =>
      runWithMigratedDatabase(context, async (database) => {
        printList(
          terminal,
          await listOpenInspections(database, options.inspector),
          options.json,
        );
      }),
    );

  program
    .command("reassign-inspection")
    .description(
      "reassign an open inspection and detach the photos that were never uploaded",
    )
    .argument("<inspection-id>", "the id from list-inspections")
    .argument("<email>", "the new inspector, who may be the current one")
    .action((id: string, email: string) =>
      runWithMigratedDatabase(context, async (database) => {
        const { detachedPhotoCount } = await reassignInspection(
          database,
          id,
          email,
        );
        terminal.writeOutput(
          `Inspection ${id} is assigned to ${email}. Photos detached: ${detachedPhotoCount}\n`,
        );
      }),
    );
}
