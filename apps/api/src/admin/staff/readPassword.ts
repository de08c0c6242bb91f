import { text } from "node:stream/consumers";
import promptForPassword from "@inquirer/password";
import type { Terminal } from "../context.ts";
import { CommandError } from "../errors.ts";

/** A password is never an argument, which the shell history and the process list would show. */
export async function readPassword({ input }: Terminal): Promise<string> {
  if (!input.isTTY) {
    const password = (await text(input)).replace(/\r?\n$/, "");
    if (/[\r\n]/.test(password)) {
      throw new CommandError("Standard input must be one line: the password");
    }
    return password;
  }

  const password = await promptForPassword(
    { message: "New password:" },
    { input },
  );
  const confirmation = await promptForPassword(
    { message: "Repeat it:" },
    { input },
  );
  if (password !== confirmation) throw new CommandError("The passwords differ");
  return password;
}
