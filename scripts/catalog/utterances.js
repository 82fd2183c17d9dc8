// An utterance is any record that has a clip: {audioKey, hindi, roman, english}.

const VARIANT_LABEL_BY_FIELD = {
  femaleSpeakerVariant: 'said by a woman',
  femaleListenerVariant: 'said to a woman',
};

/** Lists a phrase with its variant, or a word with its examples. */
export const listItemUtterances = item => {
  const variants = Object.entries(VARIANT_LABEL_BY_FIELD)
    .filter(([field]) => item[field])
    .map(([field, label]) => ({
      ...item[field],
      english: `${item.english} (${label})`,
      gloss: item.gloss,
    }));
  return [item, ...variants, ...(item.examples ?? [])];
};

export const listSoundUtterances = ({groups, contrasts}) => {
  const letters = groups.flatMap(group => group.letters);
  const pairs = contrasts.flatMap(contrast => contrast.pairs);
  return [
    ...letters.flatMap(letter => [
      {...letter, english: `The letter ${letter.hindi}`},
      letter.example,
    ]),
    ...pairs.flatMap(pair => [pair.first, pair.second]),
  ];
};

export const listItems = ({categories}) =>
  categories.flatMap(category => category.items);

export const listUtterances = catalog => [
  ...listItems(catalog).flatMap(listItemUtterances),
  ...listSoundUtterances(catalog.sounds),
];
