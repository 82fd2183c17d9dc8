import {difference} from 'es-toolkit';
import {
  MEDIA_DIRECTORY_BY_TIER,
  RECORDINGS_DIRECTORY,
  listProjectFiles,
} from '../catalog/projectFiles';
import {listItemUtterances, listSoundUtterances} from '../catalog/utterances';

// A target is one output file: {key, filePath, categoryId, tier}. A clip also has `utterance`.

/** The Sounds screen is not a catalog category, but its clips build like a free one. */
export const SOUNDS_CATEGORY = {id: 'sounds', tier: 'free'};

const createTarget = ({id, tier}, key, extension) => {
  const filePath = `${MEDIA_DIRECTORY_BY_TIER[tier]}/${key}.${extension}`;
  return {key, filePath, categoryId: id, tier};
};

const createClipTargets = (category, utterances) =>
  utterances.map(utterance => ({
    ...createTarget(category, utterance.audioKey, 'mp3'),
    utterance,
  }));

const createPictureTargets = category =>
  category.items
    .filter(item => item.imageKey)
    .map(item => createTarget(category, item.imageKey, 'webp'));

export const listTargets = ({categories, sounds}) => [
  ...categories.flatMap(category => [
    ...createClipTargets(category, category.items.flatMap(listItemUtterances)),
    ...createPictureTargets(category),
  ]),
  ...createClipTargets(SOUNDS_CATEGORY, listSoundUtterances(sounds)),
];

/** Lists the files in the media directories that belong to none of `targets`. */
export const listOrphanedFiles = (rootDirectory, targets) =>
  difference(
    Object.values(MEDIA_DIRECTORY_BY_TIER).flatMap(directory =>
      listProjectFiles(rootDirectory, directory),
    ),
    targets.map(target => target.filePath),
  );

export const getRecordingPath = audioKey =>
  `${RECORDINGS_DIRECTORY}/${audioKey}.wav`;

/** Returns an error message for each recording that replaces none of `targets`. */
export const checkRecordingNames = (rootDirectory, targets) =>
  difference(
    listProjectFiles(rootDirectory, RECORDINGS_DIRECTORY),
    targets
      .filter(target => target.utterance)
      .map(({key}) => getRecordingPath(key)),
  ).map(
    filePath =>
      `${filePath}: unknown audioKey, expected <audioKey>.wav with a key from the recording script`,
  );
