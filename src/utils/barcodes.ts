function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The UPC-A form of the 8-digit UPC-E code `digits`, whose seventh digit says where the zeros were. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Pads a UPC-E, UPC-A, EAN-8 or EAN-13 code to 13 digits, so that all forms of a code are equal. Returns
 * null unless `text` is 8 to 14 digits with a valid check digit. Spaces and hyphens are ignored.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d{8,14}$/.test(digits)) return null;
  const forms = /^0\d{7}$/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  return forms.find(hasValidCheckDigit)?.replace(/^0+/, '').padStart(13, '0') ?? null;
}
