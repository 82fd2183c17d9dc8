import {sumBy} from 'es-toolkit';

export const pickRandom = (values, random) =>
  values[Math.floor(random() * values.length)];

/** Picks one of `options` with a probability proportional to its `weight`. */
export const pickWeighted = (options, random) => {
  let remainder = random() * sumBy(options, ({weight}) => weight);
  return options.find(({weight}) => {
    remainder -= weight;
    return remainder < 0;
  });
};
