import { MAX_COLLECTION_NAME_LENGTH } from "../limits";
import { parseName } from "../names";

export function parseCollectionName(input: string): string {
  return parseName(input, MAX_COLLECTION_NAME_LENGTH);
}

/** Folds case in every script. Uppercasing first also equates "ß" with "ss" and "ς" with "σ". */
export function getCollectionNameKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize("NFC");
}
