// Lets tests run the media build without espeak-ng and ffmpeg.
export const renderSynthesizedClip = async phonemes => ({
  content: Buffer.from(phonemes),
  durationMs: 500,
  peaks: [0, 100, 0],
  isSynthesized: true,
});
