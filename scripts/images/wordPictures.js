import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {once} from 'es-toolkit';
import {composeLayers} from './composers/layers';
import {renderWebp} from './svg';

const RECIPES_DIRECTORY = path.join(__dirname, 'pictures');
const PICTURE_FORMAT = {
  pixelSize: 512,
  webpOptions: {quality: 72, alphaQuality: 70},
};

const loadRecipes = once(() => {
  const topicRecipes = readdirSync(RECIPES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName =>
      JSON.parse(readFileSync(path.join(RECIPES_DIRECTORY, fileName), 'utf8')),
    );
  return Object.assign({}, ...topicRecipes);
});

const composePicture = imageKey => {
  const recipe = loadRecipes()[imageKey];
  if (!recipe) {
    throw new Error(
      `No recipe for imageKey "${imageKey}" in scripts/images/pictures`,
    );
  }
  return composeLayers(recipe.layers);
};

/** Returns every input of `renderPicture(imageKey)`, for staleness checks. */
export const getPictureSource = imageKey =>
  JSON.stringify(PICTURE_FORMAT) + composePicture(imageKey);

/** Resolves to the picture as a WebP buffer with a transparent background. */
export const renderPicture = async imageKey =>
  renderWebp(composePicture(imageKey), PICTURE_FORMAT);
