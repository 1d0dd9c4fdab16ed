// Import this module before the adapter under test.
jest.mock("expo-sqlite", () => {
  const { openNodeConnection } = jest.requireActual("../fakes/openNodeConnection");
  return {
    // The transaction helpers are left out, because neither is safe on a shared connection.
    openDatabaseAsync: jest.fn(async () => {
      const connection = openNodeConnection();
      return {
        execAsync: connection.executeScript,
        getAllAsync: connection.getRows,
        runAsync: async (sql: string, parameters: unknown[]) => ({
          changes: await connection.runStatement(sql, parameters),
        }),
      };
    }),
  };
});

jest.mock("expo-sqlite/kv-store", () => ({
  Storage: jest.requireActual("../fakes/createFakeSystem").createFakeSystem().settingsStorage,
}));
