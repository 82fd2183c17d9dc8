/** Lower-cases `text` and drops diacritics, nuktas and apostrophes. */
export const normalizeText = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u093c'’]/g, '')
    .replace(/[^a-z0-9\u0900-\u0963]+/g, ' ')
    .trim();
