export const EMAIL_CODE_LENGTH = 8;

/** Extracts the digits of a typed or pasted code, which may be spaced or come with its sentence. */
export function parseEmailCode(text) {
  const normalizedText = text.normalize('NFKC');
  const code = /\d{4}[\s-]?\d{4}/.exec(normalizedText)?.[0] ?? normalizedText;
  return code.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}

export function formatEmailCode(digits) {
  return digits.replace(/^(\d{4})(?=\d)/, '$1 ');
}
