import { render, screen } from "@testing-library/react-native";

import { App } from "../../App";
import { createTestDependencies } from "../createTestDependencies";
import { findControl, pressControl, renderApp } from "../renderApp";

it("says so when the library is from a newer version", async () => {
  const dependencies = createTestDependencies();
  await dependencies.connection.executeScript("PRAGMA user_version = 99");

  render(<App dependencies={dependencies} />);

  expect(await screen.findByText(/saved by a newer version of Tuckleaf/)).toBeOnTheScreen();
});

it("opens the library on Retry after a failed attempt", async () => {
  const dependencies = createTestDependencies();
  jest.spyOn(dependencies.connection, "getRows").mockRejectedValueOnce(new Error("disk I/O error"));
  render(<App dependencies={dependencies} />);

  await pressControl("Retry");

  expect(await findControl("Library", "tab")).toBeOnTheScreen();
});

it("schedules background refresh by default", async () => {
  const dependencies = await renderApp();

  expect(dependencies.backgroundScheduler.isEnabled).toBe(true);
});
