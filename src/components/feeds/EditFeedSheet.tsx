import { useState } from "react";
import { shallowEqual } from "react-redux";

import { useDependencies } from "../../hooks/useDependencies";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import { editFeed, type FeedEdit } from "../../services/feeds/subscriptions";
import { SwitchRow } from "../ListRow";
import { FormSheet } from "../overlays/FormSheet";
import { Surface } from "../Surface";
import { TextField, URL_INPUT_PROPS } from "../TextField";
import { GroupField } from "./GroupField";

export function EditFeedSheet({ feed, onClose }: { feed: FeedEdit; onClose: () => void }) {
  const dependencies = useDependencies();
  const [initialEdit] = useState({ ...feed, groupName: feed.groupName ?? "" });
  const [edit, setEdit] = useState(initialEdit);
  const form = useFormSubmit([edit], () => editFeed(dependencies, edit).then(onClose));
  return (
    <FormSheet
      title="Edit feed"
      form={form}
      hasUnsavedInput={!shallowEqual(edit, initialEdit)}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={edit.title}
        onChangeText={(title) => setEdit({ ...edit, title })}
        error={form.errors.name}
      />
      <TextField
        label="Feed address"
        value={edit.feedUrl}
        onChangeText={(feedUrl) => setEdit({ ...edit, feedUrl })}
        error={form.errors.url}
        {...URL_INPUT_PROPS}
      />
      <GroupField
        groupName={edit.groupName}
        onChange={(groupName) => setEdit({ ...edit, groupName })}
      />
      <Surface>
        <SwitchRow
          title="Fetch full articles"
          subtitle="For feeds that send only a summary"
          isOn={edit.fetchesFullText}
          onChange={(fetchesFullText) => setEdit({ ...edit, fetchesFullText })}
        />
      </Surface>
    </FormSheet>
  );
}
