import type { Command } from "commander";
import { deleteComplex } from "../complexes/deleteComplex.ts";
import type { CommandContext } from "../context.ts";
import { runWithMigratedDatabase } from "../database.ts";

export function addComplexCommands(
  program: Command,
  context: CommandContext,
): void {
  program
    .command("delete-complex")
    .description("delete a complex and its units, unless one has an inspection")
    .argument("<name>")
    .action((name: string) =>
      runWithMigratedDatabase(context, async (database) => {
        const { deletedUnitCount } = await deleteComplex(database, name);
        context.terminal.writeOutput(
          `"${name}" is deleted. Units deleted: ${deletedUnitCount}\n`,
        );
      }),
    );
}
