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

  const password = await promptForLine(input, "New password:");
  if (password !== (await promptForLine(input, "Repeat it:"))) {
    throw new CommandError("The passwords differ");
  }
  return password;
}

async function promptForLine(
  input: Terminal["input"],
  message: string,
): Promise<string> {
  try {
    return await promptForPassword({ message }, { input });
  } catch (error) {
    if (error instanceof Error && error.name === "ExitPromptError") {
      throw new CommandError("Cancelled: the password is unchanged");
    }
    throw error;
  }
}
