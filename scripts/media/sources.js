import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {convertToPhonemes} from '../audio/phonemes';
import {renderRecordedClip, renderSynthesizedClip} from '../audio/renderClip';
import {CLIP_SETTINGS, VOICE_SETTINGS} from '../audio/settings';
import {getRecordingPath} from './targets';

export const computeMd5 = content =>
  createHash('md5').update(content).digest('hex');

const hashInputs = (...inputs) => computeMd5(JSON.stringify(inputs));

/**
 * Returns `{hash, render}` for `target`. `hash` covers everything that the file
 * is made from, and needs neither espeak-ng nor ffmpeg. `render` resolves to
 * the file's `content` and its extra manifest fields.
 */
export const resolveSource = ({rootDirectory, pictures}, {key, utterance}) => {
  if (!utterance) {
    return {
      hash: computeMd5(pictures.getPictureSource(key)),
      render: async () => ({content: await pictures.renderPicture(key)}),
    };
  }
  const recordingPath = path.join(rootDirectory, getRecordingPath(key));
  if (fs.existsSync(recordingPath)) {
    return {
      hash: hashInputs(
        CLIP_SETTINGS,
        computeMd5(fs.readFileSync(recordingPath)),
      ),
      render: () => renderRecordedClip(recordingPath),
    };
  }
  const phonemes = convertToPhonemes(utterance);
  return {
    hash: hashInputs(CLIP_SETTINGS, VOICE_SETTINGS, phonemes),
    render: () => renderSynthesizedClip(phonemes),
  };
};
