import {escapeRegExp} from 'es-toolkit';

/** Matches an accessibility label that is `name`, or `name` followed by a comma and details. */
export const createLabelPattern = name =>
  name instanceof RegExp ? name : new RegExp(`^${escapeRegExp(name)}(, |$)`);
