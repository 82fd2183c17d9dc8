import {splitAksharas} from '../src/domain/aksharas';
import {splitWords} from '../src/domain/words';

/**
 * How the Jest and browser drivers answer each quiz, by title, from only what a
 * learner sees or hears. `promptField` identifies the item; without it, the clip
 * does. The answer is the option labelled with `optionField`, or the tiles
 * that `splitTiles` returns.
 */
export const QUIZ_SOLVERS = {
  'Listen & pick meaning': {optionField: 'english'},
  'Meaning to Hindi': {promptField: 'english', optionField: 'hindi'},
  'Picture match': {promptField: 'hindi', optionField: 'english'},
  'Word builder': {promptField: 'english', splitTiles: splitAksharas},
  'Phrase builder': {promptField: 'english', splitTiles: splitWords},
};
