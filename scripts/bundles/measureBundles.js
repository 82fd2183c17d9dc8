import {sumBy, uniq} from 'es-toolkit';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

/**
 * Measures the output of `expo export --source-maps`. Returns one
 * `{platform, bytecodeBytes, assetBytes, assetCount, modulePaths}` per platform.
 * `modulePaths` includes assets; each path starts with "/", the project root.
 */
export const measureBundles = outputDirectory => {
  const resolvePath = fileName => path.join(outputDirectory, fileName);
  const readJson = fileName =>
    JSON.parse(readFileSync(resolvePath(fileName), 'utf8'));
  const getBytes = fileName => statSync(resolvePath(fileName)).size;
  const {fileMetadata} = readJson('metadata.json');

  return PLATFORMS.map(platform => {
    const {assets, bundle} = fileMetadata[platform];
    const assetPaths = uniq(assets.map(asset => asset.path));
    return {
      platform,
      bytecodeBytes: getBytes(bundle),
      assetBytes: sumBy(assetPaths, getBytes),
      assetCount: assetPaths.length,
      modulePaths: readJson(`${bundle}.map`).sources,
    };
  });
};
