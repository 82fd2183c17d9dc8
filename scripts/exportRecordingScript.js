// Usage: npm run media:script [-- <outputPath>]
import fs from 'node:fs';
import path from 'node:path';
import {loadCatalog} from './catalog/loadCatalog';
import {formatRecordingScript} from './media/recordingScript';

const [outputPath = 'dist/recording-script.csv'] = process.argv.slice(2);

fs.mkdirSync(path.dirname(outputPath), {recursive: true});
fs.writeFileSync(outputPath, formatRecordingScript(loadCatalog(process.cwd())));
console.log(`Wrote ${outputPath}`);
