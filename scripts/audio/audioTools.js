import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {convertDbToAmplitude} from './samples';
import {CLIP_SETTINGS, VOICE_SETTINGS} from './settings';

const WAV_HEADER_BYTES = 44;
const INT16_FULL_SCALE = 32768;
const RAW_FORMAT_ARGS = `-f f32le -ac 1 -ar ${CLIP_SETTINGS.sampleRate}`.split(
  ' ',
);

const execFileAsync = promisify(execFile);

const runCommand = async (command, args, input) => {
  const execution = execFileAsync(command, args, {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  // A process that exits early causes EPIPE here; `execution` rejects with the real cause.
  execution.child.stdin.on('error', () => {}).end(input);
  const {stdout} = await execution;
  return stdout;
};

/** Copies `buffer`, since a typed array view needs an aligned offset. */
const copyToArrayBuffer = buffer => new Uint8Array(buffer).buffer;

/** Runs espeak-ng on `phonemes` in the guide voice, and returns its standard output. */
export const runEspeak = (phonemes, outputArgs) => {
  const {voice, wordsPerMinute, amplitude} = VOICE_SETTINGS;
  const voiceArgs = `-v ${voice} -s ${wordsPerMinute} -a ${amplitude}`.split(
    ' ',
  );
  return runCommand('espeak-ng', [...voiceArgs, ...outputArgs, phonemes]);
};

export const synthesizeSamples = async phonemes => {
  const wav = await runEspeak(phonemes, ['--stdout']);
  const pcm = new Int16Array(copyToArrayBuffer(wav.subarray(WAV_HEADER_BYTES)));
  return new Float32Array(pcm).map(sample => sample / INT16_FULL_SCALE);
};

/** Decodes an audio file of any sample rate and channel count to mono samples. */
export const decodeSamples = async filePath => {
  const args = ['-v', 'error', '-i', filePath, ...RAW_FORMAT_ARGS, 'pipe:1'];
  return new Float32Array(copyToArrayBuffer(await runCommand('ffmpeg', args)));
};

/** Limits peaks and encodes MP3. `-bitexact` makes the bytes repeatable. */
export const encodeMp3 = samples => {
  const ceiling = convertDbToAmplitude(CLIP_SETTINGS.limiterCeilingDb);
  const args = [
    ['-v', 'error', ...RAW_FORMAT_ARGS, '-i', 'pipe:0'],
    ['-af', `alimiter=limit=${ceiling}:level=false`],
    ['-c:a', 'libmp3lame', '-b:a', CLIP_SETTINGS.bitRate, '-bitexact'],
    ['-f', 'mp3', 'pipe:1'],
  ].flat();
  const input = Buffer.from(
    samples.buffer,
    samples.byteOffset,
    samples.byteLength,
  );
  return runCommand('ffmpeg', args, input);
};
