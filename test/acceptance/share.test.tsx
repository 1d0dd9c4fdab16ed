import { act, screen } from "@testing-library/react-native";

import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import { findControl, pressControl, renderApp } from "../renderApp";

it("check 4: a shared image is saved with one tap, with origin share", async () => {
  const { shareReceiver, database } = await renderApp();
  await act(() =>
    shareReceiver.sendShare({ files: [createExternalFile("Harbour.jpg", "JPEG", "image/jpeg")] }),
  );

  await pressControl("Save");

  expect(await findControl(/^Harbour, Image/)).toBeOnTheScreen();
  expect(await database.getRows("SELECT origin FROM items")).toEqual([{ origin: "share" }]);
});

it("fills in the form for a link that started the app", async () => {
  const dependencies = createTestDependencies();
  await dependencies.shareReceiver.sendShare({ text: "Night trains https://example.com/a" });
  await renderApp(dependencies);

  await pressControl("Save");

  expect(await findControl(/^Night trains, example\.com/)).toBeOnTheScreen();
});

it("offers a second share after the first is saved", async () => {
  const { shareReceiver } = await renderApp();
  await act(() => shareReceiver.sendShare({ text: "First" }));
  await act(() => shareReceiver.sendShare({ text: "Second" }));

  await pressControl("Save");

  expect(await screen.findByDisplayValue("Second")).toBeOnTheScreen();
});

it("says so when a share is empty", async () => {
  const { shareReceiver } = await renderApp();

  await act(() => shareReceiver.sendShare({}));

  expect(await screen.findByText(/didn't send anything/)).toBeOnTheScreen();
});
