import {decodeSamples} from '../audioTools';
import {computeRms, trimSilence} from '../samples';

const convertToDb = amplitude => 20 * Math.log10(amplitude);

/** Decodes a clip and measures it without its padding. */
export const measureLevels = async filePath => {
  const samples = trimSilence(await decodeSamples(filePath));
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return {rmsDb: convertToDb(computeRms(samples)), peakDb: convertToDb(peak)};
};
