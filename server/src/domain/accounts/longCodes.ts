/** Crockford's base 32, which has no I, L, O or U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LONG_CODE_LENGTH = 10;

/** Encodes 5 bits of each of the first 10 `bytes`. At 50 bits, the code needs no limit on guesses per address. */
export function encodeLongCode(bytes: Uint8Array): string {
  return Array.from(
    bytes.subarray(0, LONG_CODE_LENGTH),
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  ).join('');
}

/** Ignores case, spaces and hyphens, and reads look-alike letters as the digits that they resemble. */
export function normalizeCode(input: string): string {
  return input
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatLongCode(code: string): string {
  return `${code.slice(0, LONG_CODE_LENGTH / 2)}-${code.slice(LONG_CODE_LENGTH / 2)}`;
}
