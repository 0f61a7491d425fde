export const EMAIL_CODE_LENGTH = 8;

// The number pad types these in Arabic and Persian. The last hex digit of each is its value.
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Extracts the digits of a typed or pasted code, which may be spaced or come with its sentence. */
export function parseEmailCode(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
  const code = /\d{4}[\s-]?\d{4}/.exec(normalizedText)?.[0] ?? normalizedText;
  return code.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}

export function formatEmailCode(digits) {
  return digits.replace(/^(\d{4})(?=\d)/, '$1 ');
}
