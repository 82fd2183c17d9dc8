import {mapValues, pickBy} from 'es-toolkit';
import RecordControl from '../../../../src/components/audio-panel/RecordControl';
import FavoriteButton from '../../../../src/components/FavoriteButton';
import DeleteRecordingsRow from '../../../../src/features/settings/DeleteRecordingsRow';
import {readCollection} from '../../../fixtures/storedData';
import {observeCalls, observeResults} from '../device';
import {findProps, getLabel, listAncestors} from '../view';
import {createCollectionModel} from './collectionModel';

const MIN_RECORDING_MS = 500;

export const createFavoritesCheck = device => {
  const model = createCollectionModel({
    device,
    name: 'favorite',
    readValues: () =>
      mapValues(readCollection(device.services, 'favorites') ?? {}, () => true),
  });

  device.events.on('press', control => {
    const item = findProps(listAncestors(control), FavoriteButton)?.item;
    if (item) {
      model.recordChange(
        item.id,
        getLabel(control).startsWith('Add') ? true : null,
      );
    }
  });

  return model.checkStep;
};

/** A recording's value is its capture URI, which the stand-in keeps as the file's md5. */
export const createRecordingsCheck = device => {
  const {files, recorder} = device.services;
  let requestedItem = null;
  let recordedItem = null;

  const model = createCollectionModel({
    device,
    name: 'recording',
    readValues: () =>
      pickBy(
        mapValues(
          readCollection(device.services, 'recordings') ?? {},
          ({filePath}) => files.entries.get(filePath)?.md5,
        ),
        Boolean,
      ),
  });

  device.events.on('press', control => {
    const ancestors = listAncestors(control);
    const label = getLabel(control);
    if (label === 'Record') {
      requestedItem = findProps(ancestors, RecordControl).item;
    } else if (
      label === 'Delete' &&
      findProps(ancestors, DeleteRecordingsRow)
    ) {
      model.recordClear();
    }
  });
  observeCalls(recorder, 'record', () => {
    recordedItem = requestedItem;
  });
  observeResults(recorder, 'record', ({uri, durationMs}) => {
    if (durationMs >= MIN_RECORDING_MS) {
      model.recordChange(recordedItem.id, uri);
    }
  });

  return model.checkStep;
};
