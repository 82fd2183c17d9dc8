import assert from 'node:assert/strict';

// The working-storage time within which a change must be stored. It covers one write retry.
const SAVE_TIMEOUT_MS = 3000;

/**
 * Checks one stored collection against the learner's own changes: each value
 * is stored in time, and none disappears unless the learner removed it.
 * `readValues` returns the stored values, keyed by item id.
 */
export const createCollectionModel = ({device, name, readValues}) => {
  let previousValues = {};
  // `{itemId, value, ageMs}`, oldest first. A null `value` is a removal.
  let pendingChanges = [];

  device.events.on('launch', () => {
    pendingChanges = [];
  });

  const recordChange = (itemId, value) =>
    pendingChanges.push({itemId, value, ageMs: null});

  const recordClear = () =>
    [
      ...Object.keys(previousValues),
      ...pendingChanges.map(({itemId}) => itemId),
    ].forEach(itemId => recordChange(itemId, null));

  const listPendingValues = itemId =>
    pendingChanges
      .filter(change => change.itemId === itemId)
      .map(({value}) => value);

  const assertNothingLost = values => {
    for (const itemId of Object.keys(previousValues)) {
      assert(
        itemId in values || listPendingValues(itemId).includes(null),
        `The saved ${name} of ${itemId} was lost.`,
      );
    }
  };

  const assertChangesStored = values => {
    while (pendingChanges[0]?.ageMs > SAVE_TIMEOUT_MS) {
      const {itemId, value} = pendingChanges.shift();
      const isSuperseded = listPendingValues(itemId).length > 0;
      assert(
        value === null || isSuperseded || values[itemId] === value,
        `The ${name} of ${itemId} was not stored within ${SAVE_TIMEOUT_MS} ms.`,
      );
    }
  };

  const checkStep = ({durationMs}) => {
    const values = readValues();
    assertNothingLost(values);
    assertChangesStored(values);
    previousValues = values;
    const {shouldFailWrites} = device.services.storage;
    for (const change of pendingChanges) {
      // A change can occur at the very end of a step, so its first step does not count.
      change.ageMs =
        shouldFailWrites || change.ageMs === null
          ? 0
          : change.ageMs + durationMs;
    }
  };

  return {recordChange, recordClear, checkStep};
};
