export const createPlaybackSlice = set => ({
  // `{sourceId, mode}` while audio plays. `sourceId` is an audio key or a
  // recording id; `mode` is 'normal', 'slow' or 'compare'.
  playback: null,
  // The played fraction, 0 to 1.
  playbackProgress: 0,
  // The installed offline Hindi voice, or null without one.
  deviceVoiceId: null,

  setPlayback: playback => set({playback, playbackProgress: 0}),

  setPlaybackProgress: playbackProgress => set({playbackProgress}),

  setDeviceVoiceId: deviceVoiceId => set({deviceVoiceId}),
});

export const selectIsPlaying = (state, sourceId) =>
  state.playback !== null && state.playback.sourceId === sourceId;

export const selectUsesDeviceVoice = state =>
  state.settings.voice === 'device' && state.deviceVoiceId !== null;
