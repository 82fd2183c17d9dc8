import {difference} from 'es-toolkit';
import {
  formatBundledMediaModule,
  getRebuildReason,
  readBuildState,
} from '../../media/buildState';
import {resolveSource} from '../../media/sources';
import {
  checkRecordingNames,
  listOrphanedFiles,
  listTargets,
} from '../../media/targets';
import {
  BUNDLED_MEDIA_MODULE_PATH,
  MANIFEST_PATH,
  readTextFile,
} from '../projectFiles';
import {checkDuplicatePictures} from './duplicates';

const checkTarget = (project, state, target) => {
  const label = `${target.key} (${target.utterance ? 'audioKey' : 'imageKey'})`;
  try {
    const reason = getRebuildReason({
      rootDirectory: project.rootDirectory,
      state,
      target,
      sourceHash: resolveSource(project, target).hash,
    });
    return reason ? [`${label}: ${target.filePath} ${reason}`] : [];
  } catch (error) {
    return [`${label}: ${error.message}`];
  }
};

const checkBundledMediaModule = (rootDirectory, targets) => {
  const source = readTextFile(rootDirectory, BUNDLED_MEDIA_MODULE_PATH);
  // Git may check the file out with CRLF line endings.
  return source?.replaceAll('\r\n', '\n') === formatBundledMediaModule(targets)
    ? []
    : [
        `${BUNDLED_MEDIA_MODULE_PATH}: does not list exactly the free tier's media`,
      ];
};

export const checkMedia = (catalog, project) => {
  const {rootDirectory} = project;
  const state = readBuildState(rootDirectory);
  const targets = listTargets(catalog);
  const orphanedKeys = difference(
    Object.keys(state.manifest),
    targets.map(({key}) => key),
  );
  return [
    ...targets.flatMap(target => checkTarget(project, state, target)),
    ...listOrphanedFiles(rootDirectory, targets).map(
      filePath => `${filePath}: orphaned file`,
    ),
    ...orphanedKeys.map(key => `${MANIFEST_PATH}: orphaned key ${key}`),
    ...checkBundledMediaModule(rootDirectory, targets),
    ...checkRecordingNames(rootDirectory, targets),
    ...checkDuplicatePictures(catalog, state.manifest),
  ];
};
