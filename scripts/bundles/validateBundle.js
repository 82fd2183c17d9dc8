export const MAX_BYTECODE_BYTES = 5.5e6;
export const MAX_ASSET_BYTES = 6e6;

const ENTRY_PATH = '/index.js';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|media)\//;

export const formatBundleSize = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

const validateSize = (name, bytes, maxBytes) =>
  bytes > maxBytes
    ? [
        `${name} size ${formatBundleSize(bytes)} exceeds ${formatBundleSize(maxBytes)}`,
      ]
    : [];

const validateModulePaths = modulePaths => {
  // If the source map's path format changed, no forbidden path would match.
  if (!modulePaths.includes(ENTRY_PATH)) {
    return [`the source map does not list ${ENTRY_PATH}`];
  }
  return modulePaths
    .filter(modulePath => FORBIDDEN_PATH_PATTERN.test(modulePath))
    .map(modulePath => `${modulePath} must not be bundled`);
};

/** Returns the error messages for one result of `measureBundles`. */
export const validateBundle = ({
  assetBytes,
  bytecodeBytes,
  modulePaths,
  platform,
}) =>
  [
    ...validateModulePaths(modulePaths),
    ...validateSize('bytecode', bytecodeBytes, MAX_BYTECODE_BYTES),
    ...validateSize('asset', assetBytes, MAX_ASSET_BYTES),
  ].map(message => `${platform}: ${message}`);
