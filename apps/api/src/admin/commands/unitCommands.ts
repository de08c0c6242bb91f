import { UNIT_STATUSES, type UnitStatus } from "@novosel/domain";
import { Argument, type Command } from "commander";
import type { CommandContext } from "../context.ts";
import { runWithMigratedDatabase } from "../database.ts";
import { listUnits, setUnitStatus } from "../units/unitOperations.ts";
import { printList } from "./printList.ts";

export function addUnitCommands(
  program: Command,
  context: CommandContext,
): void {
  const { terminal } = context;

  program
    .command("list-units")
    .description("list units with their ids")
    .option("--complex <name>", "only the units of this complex")
    .option("--json", "print the list as JSON")
    .action((options: { complex?: string; json?: boolean }) =>
      runWithMigratedDatabase(context, async (database) => {
        printList(
          terminal,
          await listUnits(database, options.complex),
          options.json,
        );
      }),
    );

  program
    .command("set-unit-status")
    .description("set a unit's status")
    .argument(
      "<unit-id>",
      "the id from list-units, or the id in the import file",
    )
    .addArgument(
      new Argument("<status>", "the new status").choices(UNIT_STATUSES),
    )
    .action((id: string, status: UnitStatus) =>
      runWithMigratedDatabase(context, async (database) => {
        const { isListed } = await setUnitStatus(database, id, status);
        terminal.writeOutput(`Unit ${id} is ${status}\n`);
        if (status === "available" && !isListed) {
          terminal.writeError(
            "Warning: the unit stays out of the catalogue until its source lists it again\n",
          );
        }
      }),
    );
}
