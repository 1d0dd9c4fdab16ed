const FNV_PRIME = 0x01000193;
const SECOND_PRIME = 0x5bd1e995;

/** Returns a stable 16-digit hexadecimal hash of `text`. It is not cryptographic. */
export function hashText(text: string): string {
  return computeHash(text, FNV_PRIME) + computeHash(text, SECOND_PRIME);
}

function computeHash(text: string, multiplier: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, "0");
}
