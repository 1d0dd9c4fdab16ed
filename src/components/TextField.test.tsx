import { act, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Commands as androidCommands } from "react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent";
import { Commands as iosCommands } from "react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent";
import { Provider } from "react-redux";

import { createTestDependencies } from "../../test/createTestDependencies";
import { createStore } from "../store/createStore";
import { Overlay } from "./overlays/Overlay";
import { OverlayHost } from "./overlays/OverlayHost";
import { TextField } from "./TextField";

jest.unmock("react-native/Libraries/Components/TextInput/TextInput");

/** Clears its text on a comma, as the tag field does. */
function OverlayForm() {
  const [text, setText] = useState("");
  return (
    <Overlay onClose={() => {}}>
      <TextField
        label="Tags"
        value={text}
        onChangeText={(typed) => setText(typed.includes(",") ? "" : typed)}
      />
    </Overlay>
  );
}

/** Types each of `texts`, and returns the texts that were written back to the native view. */
async function listNativeOverwrites(texts) {
  const overwrites = [];
  for (const commands of [androidCommands, iosCommands]) {
    commands.setTextAndSelection = (_view, _eventCount, text) => overwrites.push(text);
  }
  render(
    <Provider store={createStore(createTestDependencies())}>
      <OverlayHost>
        <OverlayForm />
      </OverlayHost>
    </Provider>,
    { createNodeMock: () => ({}) },
  );
  for (const [index, text] of texts.entries()) {
    const { onChange } = screen.UNSAFE_root.find(
      (node) => typeof node.type === "string" && node.props.onChange,
    ).props;
    await act(async () => onChange({ nativeEvent: { text, eventCount: index + 1 } }));
  }
  return overwrites;
}

it("leaves the native text alone while the user types in an overlay", async () => {
  expect(await listNativeOverwrites(["a", "ab"])).toEqual([]);
});

it("overwrites the native text when the parent changes what was typed", async () => {
  expect(await listNativeOverwrites(["a", "a,"])).toEqual([""]);
});
