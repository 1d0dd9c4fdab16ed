import type { BackupErrorCode } from "./backup";
import type { FeedErrorCode } from "./feeds";
import type { PageErrorCode } from "./pageErrors";

export type NetworkErrorCode =
  | "offline"
  | "network_unreachable"
  | "request_timeout"
  | "request_aborted"
  | "http_status"
  | "response_too_large";

export type DeviceErrorCode =
  | "database_too_new"
  | "storage_full"
  | "file_unreadable"
  | "file_too_large"
  | "camera_permission_denied"
  | "microphone_permission_denied"
  | "no_handler_app";

export type InputErrorCode =
  | "url_required"
  | "url_invalid"
  | "url_scheme_unsupported"
  | "url_taken"
  | "watcher_exists"
  | "note_empty"
  | "quote_empty"
  | "title_required"
  | "file_required"
  | "share_empty"
  | "name_required"
  | "name_too_long"
  | "name_taken"
  | "not_found";

export type ErrorCode =
  | NetworkErrorCode
  | DeviceErrorCode
  | InputErrorCode
  | PageErrorCode
  | FeedErrorCode
  | BackupErrorCode;

/** Values that the user-facing message interpolates, such as `host`, `status` or `maxBytes`. */
export type ErrorDetails = Record<string, string | number>;

export type ErrorMessages<Code extends ErrorCode> = Record<
  Code,
  string | ((details: ErrorDetails) => string)
>;

/** An expected failure. `message` is for developers; `describeError` maps `code` for users. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}, cause?: unknown) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
