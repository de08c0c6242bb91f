import { isIP } from "node:net";
import { InvalidArgumentError } from "commander";

export function parseEncoding(name: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError(
      "Expected an encoding such as utf-8, windows-1251 or utf-16le.",
    );
  }
}

export function appendValue(
  value: string,
  previousValues: string[] = [],
): string[] {
  return [...previousValues, value];
}

export function appendAddress(
  value: string,
  previousValues?: string[],
): string[] {
  if (isIP(value) === 0) {
    throw new InvalidArgumentError("Expected an IP address.");
  }
  return appendValue(value, previousValues);
}

export function addComplexName(
  value: string,
  previousNames?: ReadonlyMap<string, string>,
): Map<string, string> {
  const [, id, name] = /^([^=]+)=(.+)$/.exec(value) ?? [];
  if (!id || !name) throw new InvalidArgumentError("Expected ID=NAME.");
  return new Map(previousNames).set(id.trim(), name);
}
