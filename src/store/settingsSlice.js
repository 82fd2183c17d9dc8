export const createSettingsSlice = set => ({
  settings: {
    showRoman: true,
    defaultSpeed: 1,
    onboarded: false,
    lastItemKind: null,
    lastItemId: null,
    // 'female', 'male', or null until the learner has chosen.
    speakerGender: null,
    // 'guide' for the catalog's clips, 'device' for system text-to-speech.
    voice: 'guide',
    // Stored so that "Download all audio" resumes after a restart.
    isBulkDownloadRequested: false,
  },

  updateSettings: changes =>
    set(state => ({settings: {...state.settings, ...changes}})),
});
