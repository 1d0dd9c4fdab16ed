import {
  AppError,
  type DeviceErrorCode,
  type ErrorCode,
  type ErrorDetails,
  type ErrorMessages,
  type InputErrorCode,
  type NetworkErrorCode,
} from "../types/errors";
import { BACKUP_ERROR_MESSAGES } from "./backup/backupErrorMessages";
import { FEED_ERROR_MESSAGES } from "./feeds/feedErrorMessages";
import { formatBytes } from "./format";
import { REQUEST_TIMEOUT_MS } from "./limits";
import { PAGE_ERROR_MESSAGES } from "./links/pageErrorMessages";

const NETWORK_ERROR_MESSAGES: ErrorMessages<NetworkErrorCode> = {
  offline: "You're offline. Connect and try again.",
  network_unreachable: ({ host }) => `Couldn't reach ${host}.`,
  request_timeout: ({ host }) =>
    `${host} didn't answer within ${REQUEST_TIMEOUT_MS / 1000} seconds.`,
  request_aborted: "The download was interrupted.",
  http_status: describeHttpStatus,
  response_too_large: ({ maxBytes }) =>
    `The download is larger than ${formatBytes(Number(maxBytes))}.`,
};

const DEVICE_ERROR_MESSAGES: ErrorMessages<DeviceErrorCode> = {
  database_too_new:
    "This library was saved by a newer version of Tuckleaf. Update the app to open it.",
  storage_full: "There isn't enough free space on this phone. Free some up and try again.",
  file_unreadable: "Couldn't read this file. Check that it's on this phone and choose it again.",
  file_too_large: ({ maxBytes, name }) =>
    `${name ? `“${name}”` : "This file"} is larger than ${formatBytes(Number(maxBytes))}.`,
  camera_permission_denied:
    "Tuckleaf needs the camera to take a photo. Allow it in Settings, or choose from your gallery.",
  microphone_permission_denied:
    "Tuckleaf needs the microphone to record. Allow it in Settings, or choose an audio file.",
  no_handler_app: "No app on this phone can open this.",
};

const INPUT_ERROR_MESSAGES: ErrorMessages<InputErrorCode> = {
  url_required: "Enter a web address.",
  url_invalid: "That doesn't look like a web address.",
  url_scheme_unsupported: "Use a web address that starts with http or https.",
  url_taken: "Another item already has this address.",
  watcher_exists: "You already watch this page.",
  note_empty: "Add a title or some text.",
  quote_empty: "Enter the quote.",
  title_required: "Enter a title.",
  file_required: "Add something to save first.",
  share_empty: "The other app didn't send anything that Tuckleaf can save.",
  name_required: "Enter a name.",
  name_too_long: ({ maxLength }) => `Use ${maxLength} characters or fewer.`,
  name_taken: ({ name }) => `“${name}” already exists.`,
  not_found: "This has been deleted.",
};

const ERROR_MESSAGES: ErrorMessages<ErrorCode> = {
  ...NETWORK_ERROR_MESSAGES,
  ...DEVICE_ERROR_MESSAGES,
  ...INPUT_ERROR_MESSAGES,
  ...PAGE_ERROR_MESSAGES,
  ...FEED_ERROR_MESSAGES,
  ...BACKUP_ERROR_MESSAGES,
};

/** Returns the text that users see for `error`. */
export function describeError(error: unknown): string {
  if (!(error instanceof AppError)) return "Something went wrong. Please try again.";
  const message = ERROR_MESSAGES[error.code];
  return typeof message === "string" ? message : message(error.details);
}

function describeHttpStatus({ host, status }: ErrorDetails): string {
  if (status === 401 || status === 403) return `${host} refused access (${status}).`;
  if (status === 404 || status === 410) return `${host} has nothing at this address (${status}).`;
  if (status === 429) return `${host} asked for fewer requests (${status}).`;
  return `${host} answered with an error (${status}).`;
}
