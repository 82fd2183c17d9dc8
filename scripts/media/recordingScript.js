import {stringify} from 'csv-stringify/sync';
import {listUtterances} from '../catalog/utterances';

/** Returns a CSV with one row per clip. The byte order mark makes Excel read it as UTF-8. */
export const formatRecordingScript = catalog =>
  stringify(listUtterances(catalog), {
    bom: true,
    header: true,
    columns: ['audioKey', 'hindi', 'roman', 'english'],
  });
