const STORAGE_VERSION = 1;

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isMapOf = (data, isValidRecord) =>
  isObject(data) &&
  Object.keys(data).every(
    key => isObject(data[key]) && isValidRecord(data[key]),
  );

// Keyed by the store field that each collection persists.
const VALIDATORS = {
  settings: isObject,
  entitlement: data => typeof data?.isPremium === 'boolean',
  favorites: data =>
    isMapOf(data, favorite => typeof favorite.itemId === 'string'),
  recordings: data =>
    isMapOf(
      data,
      ({filePath, peaks}) =>
        typeof filePath === 'string' && Array.isArray(peaks),
    ),
  quizAttempts: data => Array.isArray(data) && data.every(isObject),
  reviewCards: data =>
    isMapOf(
      data,
      card =>
        Number.isFinite(card.schedule?.due) && Array.isArray(card.correctDates),
    ),
  mediaCache: data =>
    isMapOf(data, entry => typeof entry.localPath === 'string'),
};

export const COLLECTION_NAMES = Object.keys(VALIDATORS);

export const getStorageKey = collectionName => `boliye/${collectionName}`;

export const serializeCollection = data =>
  JSON.stringify({version: STORAGE_VERSION, data});

/**
 * Parses stored `text`. Returns `{status: 'valid', data}`, or only a status of
 * 'missing', 'corrupt' or 'unsupportedVersion'.
 */
export const parseCollection = (collectionName, text) => {
  if (text === null) {
    return {status: 'missing'};
  }
  try {
    const {version, data} = JSON.parse(text);
    if (version > STORAGE_VERSION) {
      return {status: 'unsupportedVersion'};
    }
    const isValid =
      version === STORAGE_VERSION && VALIDATORS[collectionName](data);
    return isValid ? {status: 'valid', data} : {status: 'corrupt'};
  } catch {
    return {status: 'corrupt'};
  }
};
