import { useEffect } from "react";

import { useDependencies } from "../../hooks/useDependencies";
import { useErrorReporter } from "../../hooks/useErrorReporter";
import { receiveShare } from "../../services/capture/shareDrafts";
import { useAppDispatch, useAppSelector } from "../../store/createStore";
import { useListShareDraftsQuery } from "../../store/libraryApi";
import { closeCapture, openCapture } from "../../store/sessionSlice";
import { CaptureSheet } from "./CaptureSheet";
import { ShareSheet } from "./ShareSheet";

/** Receives shares, and shows the Capture sheet and the share form above any screen. */
export function CaptureHost() {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const request = useAppSelector((state) => state.session.capture);
  const draft = useListShareDraftsQuery().data?.[0];

  useEffect(
    () =>
      dependencies.shareReceiver.subscribe((payload) =>
        receiveShare(dependencies, payload).catch(reportError),
      ),
    [dependencies, reportError],
  );

  useEffect(() => {
    dependencies.mediaPicker
      .getPendingImages()
      .then((images) => images.length > 0 && dispatch(openCapture({ images })))
      .catch(reportError);
  }, [dependencies, dispatch, reportError]);

  return (
    <>
      {request && <CaptureSheet request={request} onClose={() => dispatch(closeCapture())} />}
      {draft && <ShareSheet key={draft.id} draft={draft} />}
    </>
  );
}
