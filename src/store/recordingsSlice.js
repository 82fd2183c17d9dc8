const EMPTY_METER = {durationMs: 0, peaks: []};

export const createRecordingsSlice = set => ({
  // Keyed by item id: an item has only its latest recording.
  recordings: {},
  isRecording: false,
  meter: EMPTY_METER,

  saveRecording: recording =>
    set(state => ({
      recordings: {...state.recordings, [recording.itemId]: recording},
    })),

  setRecordings: recordings => set({recordings}),

  setIsRecording: isRecording => set({isRecording, meter: EMPTY_METER}),

  setMeter: meter => set({meter}),
});
