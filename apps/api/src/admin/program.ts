import { Command, CommanderError } from "commander";
import { addComplexCommands } from "./commands/complexCommands.ts";
import { addImportCommands } from "./commands/importCommands.ts";
import { addInspectionCommands } from "./commands/inspectionCommands.ts";
import { addStaffCommands } from "./commands/staffCommands.ts";
import { addUnitCommands } from "./commands/unitCommands.ts";
import type { CommandContext } from "./context.ts";
import { applyMigrations } from "./database.ts";
import { describeError } from "./describeError.ts";

/** Runs one back-office command and returns its exit code. */
export async function runProgram(
  args: string[],
  context: CommandContext,
): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    // Commander has already printed its help or its message.
    if (error instanceof CommanderError) return error.exitCode;
    context.terminal.writeError(`Error: ${describeError(error)}\n`);
    return 1;
  }
}

function createProgram(context: CommandContext): Command {
  const { terminal } = context;
  const program = new Command("admin")
    .description(
      "The Novosel back office. It reads DATABASE_URL and the API's media settings.",
    )
    .configureOutput({
      writeOut: terminal.writeOutput,
      writeErr: terminal.writeError,
    })
    .exitOverride();

  program
    .command("migrate")
    .description("create or update the database schema")
    .action(async () => {
      const migrationCount = await applyMigrations(context);
      terminal.writeOutput(
        `The schema is up to date. Migrations applied: ${migrationCount}\n`,
      );
    });
  addImportCommands(program, context);
  addStaffCommands(program, context);
  addComplexCommands(program, context);
  addUnitCommands(program, context);
  addInspectionCommands(program, context);
  return program;
}
