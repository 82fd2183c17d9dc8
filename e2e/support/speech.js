/** Call before launchApp. Replaces speechSynthesis with a double that has one voice, in `language`. */
export const installSpeechSynthesis = (page, language) =>
  page.addInitScript(lang => {
    let endTimer;
    window.spokenUtterances = [];
    // The native class accepts only a native SpeechSynthesisVoice.
    window.SpeechSynthesisUtterance = class {};
    Object.assign(window.speechSynthesis, {
      getVoices: () => [{lang, name: lang, voiceURI: lang, localService: true}],
      cancel: () => clearTimeout(endTimer),
      speak: ({onend, text, voice}) => {
        window.spokenUtterances.push({text, language: voice.lang});
        endTimer = setTimeout(onend, 200);
      },
    });
  }, language);

export const getSpokenUtterances = page =>
  page.evaluate(() => window.spokenUtterances);
