import fs from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { openNodeConnection } from "../../test/fakes/openNodeConnection";
import { createTemporaryDirectory } from "../../test/temporaryDirectories";
import { yieldToEventLoop } from "../services/yieldToEventLoop";
import { createDatabase } from "./createDatabase";

const SCHEMA = `CREATE TABLE parents (name TEXT PRIMARY KEY);
  CREATE TABLE children (parent TEXT REFERENCES parents (name) ON DELETE CASCADE)`;
const INSERT_PARENT = "INSERT INTO parents VALUES (?)";
const SELECT_PARENTS = "SELECT name FROM parents ORDER BY name";

function openDatabase(migrations = [SCHEMA], connection = openNodeConnection()) {
  return createDatabase(async () => connection, migrations);
}

function insertThenFail(database, name) {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(INSERT_PARENT, [name]);
    await yieldToEventLoop();
    throw new Error("injected failure");
  });
}

describe("transactions", () => {
  it("rolls back when the callback throws", async () => {
    const database = openDatabase();

    await expect(insertThenFail(database, "a")).rejects.toThrow("injected failure");

    expect(await database.getRows(SELECT_PARENTS)).toEqual([]);
  });

  it("keeps a write that was issued during another caller's failing transaction", async () => {
    const database = openDatabase();

    await Promise.allSettled([
      insertThenFail(database, "a"),
      database.runStatement(INSERT_PARENT, ["b"]),
    ]);

    expect(await database.getRows(SELECT_PARENTS)).toEqual([{ name: "b" }]);
  });

  it("hides uncommitted rows from a concurrent read", async () => {
    const database = openDatabase();

    const [, read] = await Promise.allSettled([
      insertThenFail(database, "a"),
      database.getRows(SELECT_PARENTS),
    ]);

    expect(read).toEqual({ status: "fulfilled", value: [] });
  });

  it("enforces foreign keys inside a transaction", async () => {
    const result = openDatabase().runTransaction((transaction) =>
      transaction.runStatement("INSERT INTO children VALUES ('missing')"),
    );

    await expect(result).rejects.toThrow("FOREIGN KEY");
  });

  it("reports a full disk as storage_full", async () => {
    const database = openDatabase();
    await database.getRows("PRAGMA max_page_count = 5");

    const result = database.runTransaction((transaction) =>
      transaction.runStatement(INSERT_PARENT, ["x".repeat(100_000)]),
    );

    await expect(result).rejects.toMatchObject({ code: "storage_full" });
  });
});

it("removes NUL characters from bound text", async () => {
  const database = openDatabase();

  await database.runStatement(INSERT_PARENT, ["a\u0000b"]);

  expect(await database.getRows(SELECT_PARENTS)).toEqual([{ name: "ab" }]);
});

describe("opening", () => {
  it("applies only the migrations that the database lacks", async () => {
    const connection = openNodeConnection();
    await openDatabase([SCHEMA], connection).open();

    const database = openDatabase([SCHEMA, "INSERT INTO parents VALUES ('a')"], connection);

    expect(await database.getRows(SELECT_PARENTS)).toEqual([{ name: "a" }]);
  });

  it("rolls back a migration that fails", async () => {
    const connection = openNodeConnection();
    const failingMigration = "INSERT INTO parents VALUES ('a'); INVALID SQL";

    await expect(openDatabase([SCHEMA, failingMigration], connection).open()).rejects.toThrow();

    expect(await openDatabase([SCHEMA], connection).getRows(SELECT_PARENTS)).toEqual([]);
  });

  it("refuses a database from a newer version without changing its file", async () => {
    const filePath = path.join(createTemporaryDirectory(), "library.db");
    const connection = openNodeConnection(filePath);
    await connection.executeScript("PRAGMA user_version = 2");
    const originalBytes = fs.readFileSync(filePath);

    await expect(openDatabase([SCHEMA], connection).open()).rejects.toMatchObject({
      code: "database_too_new",
    });

    expect(fs.readFileSync(filePath)).toEqual(originalBytes);
  });

  it("refuses a corrupt database without changing its file", async () => {
    const filePath = path.join(createTemporaryDirectory(), "library.db");
    const content = "not a database".repeat(100);
    fs.writeFileSync(filePath, content);

    await expect(createDatabase(async () => openNodeConnection(filePath)).open()).rejects.toThrow();

    expect(fs.readFileSync(filePath, "utf8")).toBe(content);
  });
});
