import { useState } from "react";
import { shallowEqual } from "react-redux";

import { useDependencies } from "../../hooks/useDependencies";
import { useErrorReporter } from "../../hooks/useErrorReporter";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import { checkDueWatchers } from "../../services/watchers/checkWatcher";
import { addWatcher, editWatcher } from "../../services/watchers/watchers";
import { useListWatchersQuery } from "../../store/libraryApi";
import { type Watcher, WATCHER_INTERVALS, type WatcherInput } from "../../types/watchers";
import { CollectionField } from "../collections/CollectionField";
import { FormSheet } from "../overlays/FormSheet";
import { SegmentedControl } from "../SegmentedControl";
import { LabeledControl, TextField, URL_INPUT_PROPS } from "../TextField";

const NEW_WATCHER: WatcherInput = { url: "", filter: null, intervalHours: 6, collectionId: null };
const INTERVAL_OPTIONS = WATCHER_INTERVALS.map((value) => ({ value, label: `${value} h` }));

/** Edits `watcher` or, without one, adds a watcher. */
export function WatcherFormSheet({ watcher, onClose }: { watcher?: Watcher; onClose: () => void }) {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const isFirstWatcher = useListWatchersQuery().data?.length === 0;
  const [initialInput] = useState<WatcherInput>(watcher ?? NEW_WATCHER);
  const [input, setInput] = useState(initialInput);
  const changeInput = (changes: Partial<WatcherInput>) => setInput({ ...input, ...changes });
  const form = useFormSubmit([input], async () => {
    if (watcher) await editWatcher(dependencies, watcher.id, input);
    else await addWatcher(dependencies, input);
    onClose();
    if (isFirstWatcher) dependencies.notifier.requestPermission().catch(reportError);
    // The baseline is recorded now, so that links added from this moment count as new.
    dependencies.jobMutex.runExclusive(() => checkDueWatchers(dependencies)).catch(reportError);
  });

  return (
    <FormSheet
      title={watcher ? "Edit watcher" : "Add watcher"}
      form={form}
      hasUnsavedInput={!shallowEqual(input, initialInput)}
      onClose={onClose}
    >
      <TextField
        label="Page address"
        placeholder="example.com/news"
        value={input.url}
        onChangeText={(url) => changeInput({ url })}
        error={form.errors.url}
        {...URL_INPUT_PROPS}
      />
      <TextField
        label="Only links containing (optional)"
        placeholder="/articles/"
        value={input.filter ?? ""}
        onChangeText={(filter) => changeInput({ filter })}
        {...URL_INPUT_PROPS}
      />
      <LabeledControl label="Check every">
        <SegmentedControl
          label="Check every"
          options={INTERVAL_OPTIONS}
          value={input.intervalHours}
          onChange={(intervalHours) => changeInput({ intervalHours })}
        />
      </LabeledControl>
      <CollectionField
        collectionId={input.collectionId}
        onChange={(collectionId) => changeInput({ collectionId })}
      />
    </FormSheet>
  );
}
