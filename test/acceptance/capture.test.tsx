import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MAX_FILE_BYTES, MAX_RECORDING_SEC } from "../../src/services/limits";
import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import { listTitles } from "../libraryFixtures";
import { enterText, findControl, pressControl, renderApp } from "../renderApp";

async function openCaptureTab(name, dependencies = createTestDependencies()) {
  await renderApp(dependencies);
  await pressControl("New capture");
  await pressControl(name, "tab");
  return dependencies;
}

it("check 1: a note saved from the empty library shows as one card", async () => {
  await renderApp();
  await screen.findByText("Your library is empty");

  await pressControl("Capture");
  await pressControl("Note", "tab");
  await enterText("Title", "Packing list");
  await pressControl("Save");

  expect(await screen.findAllByRole("button", { name: /^Packing list, Note/ })).toHaveLength(1);
});

it("shows an invalid address's error and keeps the typed text", async () => {
  await openCaptureTab("Link");

  await enterText("Address", "javascript:alert(1)");
  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/starts with http or https/);
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("javascript:alert(1)");
});

it("removes a field's error when the field is edited", async () => {
  await openCaptureTab("Link");
  await pressControl("Save");
  await screen.findByText("Enter a web address.");

  await enterText("Address", "e");

  expect(screen.queryByText("Enter a web address.")).toBeNull();
});

it("creates one item for a double tap on Save", async () => {
  const dependencies = await openCaptureTab("Note");
  await enterText("Title", "Once");
  const saveButton = await findControl("Save");

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listTitles(dependencies)).toEqual(["Once"]);
});

it("keeps a tab's input while another tab is shown", async () => {
  await openCaptureTab("Quote");
  await enterText("Quote text", "Go slowly.");

  await pressControl("Link", "tab");
  await pressControl("Quote", "tab");

  expect(screen.getByLabelText("Quote text")).toHaveDisplayValue("Go slowly.");
});

it("stays open on another tab's unsaved input after a save", async () => {
  await openCaptureTab("Quote");
  await enterText("Quote text", "Go slowly.");
  await pressControl("Note", "tab");
  await enterText("Title", "Packing list");

  await pressControl("Save");

  expect(await screen.findByLabelText("Quote text")).toHaveDisplayValue("Go slowly.");
});

it("asks before closing with unsaved input", async () => {
  await openCaptureTab("Note");
  await enterText("Title", "Packing list");

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Packing list");
});

it("reads the clipboard only when Paste is pressed", async () => {
  const { clipboard } = await openCaptureTab("Link");
  clipboard.text = "Look at https://example.com/a.";

  await pressControl("Paste");

  expect(clipboard.readCount).toBe(1);
  expect(screen.getByLabelText("Address")).toHaveDisplayValue("https://example.com/a");
});

it("saves a tag that was typed but not confirmed", async () => {
  await openCaptureTab("Note");
  await enterText("Title", "Soup");
  await enterText("Tags", "Recipes");

  await pressControl("Save");

  expect(await findControl(/^Soup, .*recipes$/)).toBeOnTheScreen();
});

it("selects a collection that is created from the form", async () => {
  await openCaptureTab("Note");

  await pressControl("Collection: None");
  await pressControl("New collection");
  await enterText("Name", "Kitchen");
  await pressControl("Create");

  expect(await findControl("Collection: Kitchen")).toBeOnTheScreen();
});

it("refuses a picked file over 200 MB by name", async () => {
  const { mediaPicker } = await openCaptureTab("File");
  mediaPicker.nextFiles = [
    { ...createExternalFile("film.mov", ""), sizeBytes: MAX_FILE_BYTES + 1 },
  ];

  await pressControl("Choose files");

  expect(await screen.findByText("“film.mov” is larger than 200 MB.")).toBeOnTheScreen();
});

it("offers a photo that was taken while Android had closed the app", async () => {
  const dependencies = createTestDependencies();
  dependencies.mediaPicker.pendingImages = [createExternalFile("Harbour.jpg", "JPEG")];
  await renderApp(dependencies);

  await pressControl("Save");

  expect(await findControl(/^Harbour, Image/)).toBeOnTheScreen();
});

describe("recording", () => {
  it("explains a denied microphone and opens the phone's settings", async () => {
    const { audioDevice, externalApps } = await openCaptureTab("Audio");
    audioDevice.state.isPermitted = false;

    await pressControl("Record");
    await screen.findByText(/needs the microphone/);
    await pressControl("Settings");

    expect(externalApps.calls).toEqual([{ method: "openAppSettings" }]);
  });

  it("stops and saves when Save is pressed during it", async () => {
    await openCaptureTab("Audio");
    await pressControl("Record");

    await pressControl("Save");

    expect(await findControl(/Audio, 2:14/)).toBeOnTheScreen();
  });

  it("is saved without a tap when it reaches 60 minutes", async () => {
    const { audioDevice } = await openCaptureTab("Audio");
    await pressControl("Record");

    await act(async () => audioDevice.finishRecording(MAX_RECORDING_SEC));

    expect(await findControl(/Audio, 1:00:00/)).toBeOnTheScreen();
  });

  it("is saved when Android destroys the activity during it", async () => {
    const dependencies = await openCaptureTab("Audio");
    await pressControl("Record");

    screen.unmount();

    await waitFor(async () =>
      expect(await listTitles(dependencies, { type: "audio" })).toHaveLength(1),
    );
  });

  it("is stopped and deleted when the sheet is discarded", async () => {
    const dependencies = await openCaptureTab("Audio");
    await pressControl("Record");

    await pressControl("Close");
    await pressControl("Discard");

    await waitFor(() => expect(dependencies.audioDevice.state.deletedRecordings).toHaveLength(1));
    expect(await listTitles(dependencies)).toEqual([]);
  });
});
