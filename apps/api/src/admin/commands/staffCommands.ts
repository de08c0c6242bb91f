import type { Command } from "commander";
import type { CommandContext } from "../context.ts";
import { runWithMigratedDatabase } from "../database.ts";
import { readPassword } from "../staff/readPassword.ts";
import {
  describeOpenInspections,
  getStaffMember,
  setPassword,
  setStaffActive,
} from "../staff/staffAccounts.ts";

export function addStaffCommands(
  program: Command,
  context: CommandContext,
): void {
  const { terminal } = context;

  program
    .command("set-password")
    .description(
      "set a password from a prompt or standard input, and end the staff member's sessions",
    )
    .argument("<email>")
    .action((email: string) =>
      runWithMigratedDatabase(context, async (database) => {
        const { id } = await getStaffMember(database, email);
        await setPassword(database, id, await readPassword(terminal));
        terminal.writeOutput(`The password of ${email} is set\n`);
      }),
    );

  program
    .command("deactivate-staff")
    .description("block a staff member's access and keep their history")
    .argument("<email>")
    .action((email: string) =>
      runWithMigratedDatabase(context, async (database) => {
        const staffMember = await getStaffMember(database, email);
        await setStaffActive(database, staffMember.id, false);
        terminal.writeOutput(`${email} is deactivated\n`);
        const warning = await describeOpenInspections(database, staffMember);
        if (warning) terminal.writeError(`Warning: ${warning}\n`);
      }),
    );

  program
    .command("activate-staff")
    .description("restore a deactivated staff member's access")
    .argument("<email>")
    .action((email: string) =>
      runWithMigratedDatabase(context, async (database) => {
        const { id } = await getStaffMember(database, email);
        await setStaffActive(database, id, true);
        terminal.writeOutput(`${email} is active\n`);
      }),
    );
}
