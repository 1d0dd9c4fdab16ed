import { useState } from "react";
import { shallowEqual } from "react-redux";

import { describeError } from "../services/describeError";
import { AppError, type ErrorCode } from "../types/errors";
import { useAsyncAction } from "./useAsyncAction";
import { useErrorReporter } from "./useErrorReporter";

type FieldName = "url" | "title" | "body" | "name" | "files";

export type FieldErrors = Partial<Record<FieldName, string>>;

const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, FieldName>> = {
  url_required: "url",
  url_invalid: "url",
  url_scheme_unsupported: "url",
  url_taken: "url",
  feed_invalid: "url",
  feed_truncated: "url",
  feed_already_followed: "url",
  watcher_exists: "url",
  title_required: "title",
  note_empty: "title",
  quote_empty: "body",
  name_required: "name",
  name_too_long: "name",
  name_taken: "name",
  file_required: "files",
  file_too_large: "files",
  file_unreadable: "files",
};

/**
 * Runs `saveForm`. An input error is returned under its field until one of `fieldValues` changes;
 * any other error becomes a toast.
 */
export function useFormSubmit<Args extends unknown[]>(
  fieldValues: unknown[],
  saveForm: (...args: Args) => Promise<unknown>,
) {
  const reportError = useErrorReporter();
  const [errors, setErrors] = useState<FieldErrors>({});
  const [previousValues, setPreviousValues] = useState(fieldValues);
  if (!shallowEqual(previousValues, fieldValues)) {
    setPreviousValues(fieldValues);
    setErrors({});
  }

  const [submitForm, isSubmitting] = useAsyncAction(
    (...args: Args) => {
      setErrors({});
      return saveForm(...args);
    },
    (error) => {
      const fieldName = error instanceof AppError && FIELDS_BY_ERROR_CODE[error.code];
      if (fieldName) setErrors({ [fieldName]: describeError(error) });
      else reportError(error);
    },
  );
  return { submitForm, isSubmitting, errors };
}
