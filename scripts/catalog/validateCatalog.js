import {loadCatalog} from './loadCatalog';
import {checkAlignment} from './rules/alignment';
import {checkCounts, checkTiers} from './rules/counts';
import {checkDuplicateIds, checkDuplicateText} from './rules/duplicates';
import {checkFields, checkReferences} from './rules/fields';
import {checkMedia} from './rules/media';
import {checkQuizEligibility} from './rules/quizzes';
import {
  checkRomanizationConsistency,
  checkRomanizationScheme,
} from './rules/romanization';
import {checkScript} from './rules/script';

const RULES = [
  checkCounts,
  checkTiers,
  checkReferences,
  checkDuplicateIds,
  checkDuplicateText,
  checkScript,
  checkRomanizationScheme,
  checkAlignment,
  checkRomanizationConsistency,
  checkQuizEligibility,
  checkMedia,
];

/** Returns every error message for the catalog of `project`, which is `{rootDirectory, pictures}`. */
export const validateCatalog = project => {
  const catalog = loadCatalog(project.rootDirectory);
  // The other rules read fields without guards, so they need a valid schema.
  const fieldErrors = checkFields(catalog);
  return fieldErrors.length > 0
    ? fieldErrors
    : RULES.flatMap(checkRule => checkRule(catalog, project));
};
