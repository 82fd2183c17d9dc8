// Usage: npm run catalog:check
import {validateCatalog} from './catalog/validateCatalog';
import {getPictureSource} from './images';

const errors = validateCatalog({
  rootDirectory: process.cwd(),
  pictures: {getPictureSource},
});

if (errors.length > 0) {
  console.error(errors.join('\n'));
  console.error(
    `\nCatalog errors: ${errors.length}. After editing text or pictures, run "npm run media:build".`,
  );
  process.exitCode = 1;
} else {
  console.log('The catalog and its media are valid.');
}
