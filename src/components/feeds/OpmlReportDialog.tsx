import { describeOpmlImport, describeProgress } from "../../services/feeds/feedLabels";
import { formatCount } from "../../services/format";
import type { FeedProgress, OpmlImportReport } from "../../types/feeds";
import { LabeledButton } from "../LabeledButton";
import { Dialog } from "../overlays/Dialog";
import { Typography } from "../Typography";
import { RefreshProgress } from "./FeedTitleBar";

type OpmlReportDialogProps = {
  report: OpmlImportReport;
  /** The first refresh of the added feeds, which continues after the dialog is closed. */
  progress: FeedProgress | null;
  onClose: () => void;
};

export function OpmlReportDialog({ report, progress, onClose }: OpmlReportDialogProps) {
  const title =
    report.addedCount > 0 ? `Added ${formatCount(report.addedCount, "feed")}` : "No feeds added";
  return (
    <Dialog title={title} message={describeOpmlImport(report)} onClose={onClose}>
      {progress && (
        <>
          <RefreshProgress progress={progress} />
          <Typography variant="caption" color="textMuted">
            {describeProgress(progress)}
          </Typography>
        </>
      )}
      <LabeledButton label="Done" onPress={onClose} />
    </Dialog>
  );
}
