/** Returns the key of every clip and image that `item` uses, main clip first. */
export const getItemMediaKeys = item =>
  [
    item.audioKey,
    item.femaleSpeakerVariant?.audioKey,
    item.femaleListenerVariant?.audioKey,
    item.imageKey,
    ...(item.examples ?? []).map(example => example.audioKey),
  ].filter(Boolean);
