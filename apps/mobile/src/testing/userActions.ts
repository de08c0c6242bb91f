import { fireEventAsync, screen } from "@testing-library/react-native";

type Name = string | RegExp;

export function findButton(name: Name) {
  return screen.findByRole("button", { name });
}

export async function pressControl(role: string, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

export function selectOption(name: Name) {
  return pressControl("radio", name);
}
