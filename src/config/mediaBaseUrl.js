// CommonJS, because app.config.js validates a store build with the same rule.

const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** Returns `value` without trailing slashes, or null when it is unset. */
const parseMediaBaseUrl = value => {
  if (!value) {
    return null;
  }
  if (!HTTPS_BASE_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_MEDIA_BASE_URL must be an HTTPS URL with no query or fragment; received "${value}".`,
    );
  }
  return value.replace(/\/+$/, '');
};

module.exports = {parseMediaBaseUrl};
