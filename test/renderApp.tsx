import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../App";
import { createTestDependencies } from "./createTestDependencies";

/** Renders the whole app on real SQLite, and waits for its first screen. */
export async function renderApp(dependencies = createTestDependencies()) {
  render(<App dependencies={dependencies} />);
  // A share that started the app covers the tabs, which hides them from accessibility.
  await screen.findByRole("tab", { name: "Library", includeHiddenElements: true });
  return dependencies;
}

export function findControl(name, role = "button") {
  return screen.findByRole(role, { name });
}

export async function pressControl(name, role = "button") {
  const control = await findControl(name, role);
  await act(async () => void fireEvent.press(control));
}

export async function longPressControl(name) {
  const control = await findControl(name);
  await act(async () => void fireEvent(control, "longPress"));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
