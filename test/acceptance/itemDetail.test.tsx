import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveCapture } from "../../src/services/capture/saveCapture";
import { addTags } from "../../src/services/items/bulkActions";
import { listMatchingItemIds } from "../../src/services/items/listItems";
import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import { searchTitles } from "../libraryFixtures";
import { enterText, findControl, pressControl, renderApp } from "../renderApp";

const NOTE = { kind: "note", title: "Sample", body: "Socks" };

async function openItem(content) {
  const dependencies = createTestDependencies();
  await saveCapture(dependencies, content);
  await renderApp(dependencies);
  await pressControl(/^Sample, /);
  return dependencies;
}

function createFileContent(name) {
  return { kind: "files", files: [createExternalFile(name, "bytes")] };
}

it("saves notes that were typed just before leaving the screen", async () => {
  const dependencies = await openItem(NOTE);

  await enterText("Notes", "Ask about couchettes");
  await pressControl("Back");

  await waitFor(async () =>
    expect(await searchTitles(dependencies, "couchettes")).toEqual(["Sample"]),
  );
});

it("shows an edit after it is saved", async () => {
  await openItem(NOTE);

  await pressControl("Edit");
  await enterText("Title", "Packing list");
  await pressControl("Save");

  expect(await findControl("Packing list", "heading")).toBeOnTheScreen();
});

it("keeps a tag that was added elsewhere while the title was being edited", async () => {
  const dependencies = await openItem(NOTE);
  await pressControl("Edit");
  await enterText("Title", "Packing list");
  await addTags(dependencies, await listMatchingItemIds(dependencies, {}), ["spring"]);

  await pressControl("Save");

  expect(await searchTitles(dependencies, "spring")).toEqual(["Packing list"]);
});

it("shows an untitled note's first line once", async () => {
  await openItem({ kind: "note", title: "", body: "Sample" });
  await findControl("Edit");

  expect(screen.getAllByText("Sample")).toHaveLength(1);
});

it("shows a note's task list with checkboxes", async () => {
  await openItem({ ...NOTE, body: "- [ ] Socks" });

  expect(await screen.findByText("☐ Socks")).toBeOnTheScreen();
});

it("asks before leaving an unsaved edit", async () => {
  await openItem(NOTE);
  await pressControl("Edit");
  await enterText("Title", "Packing list");

  await pressControl("Back");

  expect(await screen.findByText("Discard this?")).toBeOnTheScreen();
});

it("shows a note's remote image as text, without loading it", async () => {
  await openItem({ ...NOTE, body: "![Map](https://example.com/map.png)" });

  expect(await screen.findByText("[Map]")).toBeOnTheScreen();
});

it.each([
  [
    "a link's URL",
    { kind: "link", url: "example.com/a", title: "Sample" },
    { method: "shareText", value: "https://example.com/a" },
  ],
  ["a note's text", NOTE, { method: "shareText", value: "Sample\n\nSocks" }],
  [
    "a quote with its source",
    { kind: "quote", body: "Sample", source: "A guide", url: "" },
    { method: "shareText", value: "“Sample”\n— A guide" },
  ],
  ["a file", createFileContent("Sample.pdf"), { method: "shareFile", mimeType: "application/pdf" }],
])("shares %s", async (_description, content, expected) => {
  const { externalApps } = await openItem(content);

  await pressControl("Share");

  expect(externalApps.calls).toMatchObject([expected]);
});

it("opens a file in the system viewer", async () => {
  const { externalApps } = await openItem(createFileContent("Sample.pdf"));

  await pressControl("Open file");

  expect(externalApps.calls).toMatchObject([
    { method: "openFile", value: expect.stringMatching(/Sample\.pdf$/) },
  ]);
});

it("seeks audio to where the slider is released", async () => {
  await openItem(createFileContent("Sample.mp3"));

  fireEvent(await screen.findByLabelText("Playback position"), "slidingComplete", 75);

  expect(await screen.findByText("1:15")).toBeOnTheScreen();
});

it("shows a message when a write fails", async () => {
  const { connection } = await openItem(NOTE);
  await findControl("Favorite");
  jest.spyOn(connection, "runStatement").mockRejectedValue(new Error("database or disk is full"));

  await pressControl("Favorite");

  expect(await screen.findByText(/isn't enough free space/)).toBeOnTheScreen();
});
