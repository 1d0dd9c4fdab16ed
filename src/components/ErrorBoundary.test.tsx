import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { pressControl } from "../../test/renderApp";
import { ErrorBoundary } from "./ErrorBoundary";

it("mounts its children again when the user returns to the Library", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error("injected render failure");
  });
  render(
    <ErrorBoundary logger={{ logWarning() {} }}>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressControl("Back to Library");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
