import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../renderApp";

async function openSettings() {
  const dependencies = await renderApp();
  await pressControl("More", "tab");
  await pressControl(/^Settings/);
  return dependencies;
}

async function turnOffBackgroundRefresh() {
  const control = await screen.findByLabelText("Background refresh");
  await act(async () => void fireEvent(control, "valueChange", false));
}

it("unregisters the background task when background refresh is turned off", async () => {
  const { backgroundScheduler } = await openSettings();

  await turnOffBackgroundRefresh();

  expect(backgroundScheduler.isEnabled).toBe(false);
});

it("clears browsing data after a confirmation", async () => {
  const { webViews } = await openSettings();

  await pressControl("Clear browsing data");
  await pressControl("Clear");

  expect(webViews.clearCount).toBe(1);
});
