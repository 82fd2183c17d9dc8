// Usage: npm run media:build [-- <categoryId>...]
import {buildArtwork, getPictureSource, renderPicture} from './images';
import {buildCatalogMedia} from './media/buildCatalogMedia';

const main = async () => {
  const categoryIds = process.argv.slice(2);
  const {builtKeys, removedPaths, errors} = await buildCatalogMedia(
    {rootDirectory: process.cwd(), pictures: {getPictureSource, renderPicture}},
    categoryIds,
  );
  if (categoryIds.length === 0) {
    await buildArtwork();
  }

  errors.forEach(error => console.error(error));
  console.log(
    `Media: ${builtKeys.length} built, ${removedPaths.length} removed, ${errors.length} failed.`,
  );
  process.exitCode = errors.length > 0 ? 1 : 0;
};

main();
