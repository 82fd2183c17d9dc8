import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {difference} from 'es-toolkit';
import PQueue from 'p-queue';
import {loadCatalog} from '../catalog/loadCatalog';
import {writeProjectFile} from '../catalog/projectFiles';
import {getRebuildReason, readBuildState, writeBuildState} from './buildState';
import {computeMd5, resolveSource} from './sources';
import {
  SOUNDS_CATEGORY,
  checkRecordingNames,
  listOrphanedFiles,
  listTargets,
} from './targets';

const checkCategoryIds = (catalog, categoryIds) => {
  const knownIds = [...catalog.categories, SOUNDS_CATEGORY].map(({id}) => id);
  return difference(categoryIds, knownIds).map(
    id => `${id}: unknown category id`,
  );
};

/** Builds `target` if it is out of date, and records it in `state`. Resolves to whether it was built. */
const updateTarget = async (project, state, target) => {
  const {rootDirectory} = project;
  const source = resolveSource(project, target);
  if (
    !getRebuildReason({rootDirectory, state, target, sourceHash: source.hash})
  ) {
    return false;
  }
  const {content, ...clipFields} = await source.render();
  writeProjectFile(rootDirectory, target.filePath, content);
  state.manifest[target.key] = {
    bytes: content.length,
    md5: computeMd5(content),
    ...clipFields,
  };
  state.sourceHashes[target.key] = source.hash;
  return true;
};

/** One failed target does not stop the others, so a run reports every error and keeps its work. */
const updateTargets = async (project, state, targets) => {
  const builtKeys = [];
  const errors = [];
  const queue = new PQueue({concurrency: os.availableParallelism()});
  await queue.addAll(
    targets.map(target => async () => {
      try {
        if (await updateTarget(project, state, target)) {
          builtKeys.push(target.key);
        }
      } catch (error) {
        errors.push(`${target.key}: ${error.message}`);
      }
    }),
  );
  return {builtKeys, errors};
};

/**
 * Builds the out-of-date media of `categoryIds` (every category if empty) and
 * removes orphaned files. `project` is `{rootDirectory, pictures}`, where
 * `pictures` has `getPictureSource` and `renderPicture`.
 */
export const buildCatalogMedia = async (project, categoryIds = []) => {
  const {rootDirectory} = project;
  const catalog = loadCatalog(rootDirectory);
  const targets = listTargets(catalog);
  const inputErrors = [
    ...checkCategoryIds(catalog, categoryIds),
    ...checkRecordingNames(rootDirectory, targets),
  ];
  if (inputErrors.length > 0) {
    return {builtKeys: [], removedPaths: [], errors: inputErrors};
  }

  const state = readBuildState(rootDirectory);
  const selectedTargets = targets.filter(
    ({categoryId}) =>
      categoryIds.length === 0 || categoryIds.includes(categoryId),
  );
  const {builtKeys, errors} = await updateTargets(
    project,
    state,
    selectedTargets,
  );

  const removedPaths = listOrphanedFiles(rootDirectory, targets);
  for (const filePath of removedPaths) {
    fs.rmSync(path.join(rootDirectory, filePath));
  }
  writeBuildState(rootDirectory, state, targets);
  return {builtKeys, removedPaths, errors};
};
