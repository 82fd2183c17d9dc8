/**
 * Returns the `{hindi, roman, audioKey}` of `item`: its feminine speaker or
 * listener variant when `isFeminine` is set and it has one, else its base form.
 */
export const getSpokenForm = (item, isFeminine) =>
  isFeminine
    ? (item.femaleSpeakerVariant ?? item.femaleListenerVariant ?? item)
    : item;

/** Returns the form of `item` that `speakerGender` selects. It is never a listener variant. */
export const getSpeakerForm = (item, speakerGender) =>
  speakerGender === 'female' ? (item.femaleSpeakerVariant ?? item) : item;
