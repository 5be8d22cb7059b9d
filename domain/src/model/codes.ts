/** Omits the characters that are misread on a label: 0, 1, I, L, O and U. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Derives `length` (at most 9) code characters from the last 48 bits of the UUID `id`. */
export function deriveCodeCharacters(id: string, length: number): string {
  let remainder = Number.parseInt(id.slice(-12), 16);
  let characters = '';
  while (characters.length < length) {
    characters += CODE_ALPHABET[remainder % CODE_ALPHABET.length];
    remainder = Math.floor(remainder / CODE_ALPHABET.length);
  }
  return characters;
}

/** Returns the birth date and three characters, such as `260608-K7M`. */
export function getDefaultStockCode(stock: { id: string; birthDate: string }): string {
  return `${stock.birthDate.slice(2).replaceAll('-', '')}-${deriveCodeCharacters(stock.id, 3)}`;
}

/** Returns the form in which label codes and stock codes are compared. */
export function normalizeCode(code: string): string {
  return code.trim().toLowerCase();
}
