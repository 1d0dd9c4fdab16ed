import { screen, waitFor } from "@testing-library/react-native";

import { createCollection } from "../../src/services/collections/collections";
import { createTestDependencies } from "../createTestDependencies";
import { listTitles, saveFetchedLink, saveNote } from "../libraryFixtures";
import { enterText, findControl, longPressControl, pressControl, renderApp } from "../renderApp";

async function renderNotes(titles, options = {}, dependencies = createTestDependencies()) {
  for (const title of titles) await saveNote(dependencies, title, options);
  return renderApp(dependencies);
}

function listCards() {
  return screen.queryAllByRole("button", { name: /, Note, / });
}

describe("multi-select", () => {
  it("check 5: three items move to Reading, and Undo restores them", async () => {
    const dependencies = createTestDependencies();
    const { id: collectionId } = await createCollection(dependencies, { name: "Reading" });
    await renderNotes(["A", "B", "C", "D"], {}, dependencies);
    await longPressControl(/^A, Note/);
    await pressControl(/^B, Note/);
    await pressControl(/^C, Note/);

    await pressControl("Move to Collection");
    await pressControl("Reading", "radio");
    expect(await listTitles(dependencies, { collectionId })).toEqual(["C", "B", "A"]);

    await pressControl("Undo");
    expect(await listTitles(dependencies, { collectionId })).toEqual([]);
  });

  it("selects matches beyond the loaded page with Select all", async () => {
    await renderNotes([...Array(59).fill("Older"), "Newest"]);
    await longPressControl(/^Newest, Note/);

    await pressControl("Select all");

    expect(await screen.findByText("60 selected")).toBeOnTheScreen();
  });

  it("deletes after a confirmation that names the count", async () => {
    await renderNotes(["A", "B"]);
    await longPressControl(/^A, Note/);
    await pressControl(/^B, Note/);

    await pressControl("Delete");
    await screen.findByText("Delete 2 items?");
    await pressControl("Delete");

    expect(await screen.findByText("Your library is empty")).toBeOnTheScreen();
  });

  it("shows only the favorited item under the Favorites chip", async () => {
    await renderNotes(["A", "B"]);
    await longPressControl(/^A, Note/);
    await pressControl("Favorite");

    await pressControl("Favorites");

    await waitFor(() => expect(listCards()).toHaveLength(1));
    expect(listCards()[0]).toHaveAccessibleName(/^A, Note/);
  });
});

it("persists the chosen view and sort", async () => {
  const { settingsReader } = await renderNotes(["A"]);

  await pressControl("Show as list");
  await pressControl("Sort");
  await pressControl("Title, Z to A", "radio");

  await waitFor(async () =>
    expect(await settingsReader.readSettings()).toMatchObject({
      libraryView: "list",
      librarySort: "titleDescending",
    }),
  );
});

describe("collections", () => {
  it("check 6: a dismissed suggestion stays hidden when the tab is reopened", async () => {
    await renderNotes(["A", "B", "C", "D", "E", "F"], { tagNames: ["recipes", "soup"] });
    await pressControl("Collections", "tab");

    await pressControl("Dismiss recipes");
    await pressControl("Library", "tab");
    await pressControl("Collections", "tab");

    await findControl("Dismiss soup");
    await waitFor(() =>
      expect(screen.queryByRole("button", { name: "Dismiss recipes" })).toBeNull(),
    );
  });

  it("opens a collection with only its items", async () => {
    const dependencies = createTestDependencies();
    const { id: collectionId } = await createCollection(dependencies, { name: "Reading" });
    await saveNote(dependencies, "Outside");
    await renderNotes(["Inside"], { collectionId }, dependencies);

    await pressControl("Collections", "tab");
    await pressControl("Reading, 1 item");

    await findControl(/^Inside, Note/);
    expect(listCards()).toHaveLength(1);
  });

  it("shows a taken name beside the field", async () => {
    const dependencies = createTestDependencies();
    await createCollection(dependencies, { name: "Études" });
    await renderApp(dependencies);
    await pressControl("Collections", "tab");

    await pressControl("New collection");
    await enterText("Name", "études");
    await pressControl("Create");

    expect(await screen.findByRole("alert")).toHaveTextContent("“Études” already exists.");
  });
});

it("merges one tag into another from the Tags screen", async () => {
  const dependencies = createTestDependencies();
  await saveNote(dependencies, "Soup", { tagNames: ["cooking"] });
  await renderNotes(["Bread"], { tagNames: ["recipes"] }, dependencies);
  await pressControl("More", "tab");
  await pressControl(/^Tags/);

  await pressControl("Options for cooking");
  await pressControl("Merge into another tag");
  await pressControl("recipes");
  await pressControl("Merge");

  expect(await findControl("recipes, 2 items")).toBeOnTheScreen();
});

describe("search", () => {
  beforeEach(async () => {
    const dependencies = createTestDependencies();
    await saveFetchedLink(dependencies);
    await renderApp(dependencies);
    await pressControl("Search everything");
  });

  it("finds an article by a word of its text", async () => {
    await enterText("Search", "breakfast");

    expect(await findControl(/^Night trains, .*breakfast/)).toBeOnTheScreen();
  });

  it("names the query when nothing matches", async () => {
    await enterText("Search", "zeppelin");

    expect(await screen.findByText("Nothing found for “zeppelin”")).toBeOnTheScreen();
  });
});
