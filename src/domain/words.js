/** Splits Hindi or romanized `text` into words without sentence punctuation. */
export const splitWords = text => text.replace(/[।.,?!]/g, '').split(' ');
