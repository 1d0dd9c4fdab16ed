import "../../test/native/mockSqlite";

function loadAdapter() {
  jest.resetModules();
  const { openDatabaseAsync } = jest.requireMock("expo-sqlite");
  const adapter =
    jest.requireActual<typeof import("./openPhoneConnection")>("./openPhoneConnection");
  return { ...adapter, openDatabaseAsync };
}

it("opens without finalizing FTS5's statements on close", async () => {
  const { openPhoneConnection, openDatabaseAsync } = loadAdapter();

  await openPhoneConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith("library.db", {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it("opens the native database once for concurrent callers", async () => {
  const { openPhoneConnection, openDatabaseAsync } = loadAdapter();

  await Promise.all([openPhoneConnection(), openPhoneConnection()]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

it("opens again after a failed attempt", async () => {
  const { openPhoneConnection, openDatabaseAsync } = loadAdapter();
  openDatabaseAsync.mockRejectedValueOnce(new Error("unable to open database file"));
  await expect(openPhoneConnection()).rejects.toThrow("unable to open");

  const connection = await openPhoneConnection();

  expect(await connection.getRows("SELECT ? AS value", ["a"])).toEqual([{ value: "a" }]);
});

it("returns the number of changed rows", async () => {
  const connection = await loadAdapter().openPhoneConnection();
  await connection.executeScript("CREATE TABLE numbers (value)");

  expect(await connection.runStatement("INSERT INTO numbers VALUES (?), (?)", [1, 2])).toBe(2);
});
