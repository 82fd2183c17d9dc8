import {Platform} from 'react-native';

import {resetAppState, setAppState} from '../../../test/nativeDoubles/appState';
import {
  audioDevice,
  resetAudioDevice,
} from '../../../test/nativeDoubles/audioDevice';
import {
  finishUtterance,
  resetSpeechEngine,
  speechEngine,
} from '../../../test/nativeDoubles/expoSpeech';
import {appState} from '../appState';
import {createAudioSession} from '../audioSession';
import {createSpeech, SPEECH_TIMEOUT_MS} from '../speech';

jest.mock('expo-audio', () => require('../../../test/nativeDoubles/expoAudio'));
jest.mock('expo-speech', () =>
  require('../../../test/nativeDoubles/expoSpeech'),
);
jest.useFakeTimers();

let speech;

const startSpeech = async (text = 'नमस्ते') => {
  const outcome = speech.speak({text, voiceId: 'hi-local', rate: 0.75});
  await jest.advanceTimersByTimeAsync(0);
  return {outcome};
};

beforeEach(() => {
  jest.clearAllTimers();
  resetAppState();
  resetAudioDevice();
  resetSpeechEngine();
  speech = createSpeech({appState, audioSession: createAudioSession()});
});

describe('findHindiVoiceId', () => {
  test('never falls back to another language', async () => {
    speechEngine.voices = [
      {identifier: 'en-in-local', language: 'en-IN'},
      {identifier: 'hil-ph-local', language: 'hil-PH'},
    ];
    expect(await speech.findHindiVoiceId()).toBeNull();
  });

  test('requires a "-local" identifier on Android only', async () => {
    speechEngine.voices = [
      {identifier: 'hi-default', language: 'hi-IN'},
      {identifier: 'hi-local', language: 'hi-IN'},
    ];
    expect(await speech.findHindiVoiceId()).toBe(
      Platform.select({android: 'hi-local', ios: 'hi-default'}),
    );
  });

  test('prefers an enhanced voice', async () => {
    speechEngine.voices = [
      {identifier: 'compact-local', language: 'hi-IN', quality: 'Default'},
      {identifier: 'enhanced-local', language: 'hi-IN', quality: 'Enhanced'},
    ];
    expect(await speech.findHindiVoiceId()).toBe('enhanced-local');
  });

  test('returns null on a phone with no speech engine', async () => {
    speechEngine.voices = null;
    expect(await speech.findHindiVoiceId()).toBeNull();
  });
});

describe('speak', () => {
  test('passes the text, voice and rate', async () => {
    await startSpeech();
    expect(speechEngine.queue).toMatchObject([
      {text: 'नमस्ते', voice: 'hi-local', rate: 0.75},
    ]);
  });

  test('is audible in silent mode', async () => {
    await startSpeech();
    expect(speechEngine.queue[0].useApplicationAudioSession).toBe(true);
    expect(audioDevice.mode.playsInSilentMode).toBe(true);
  });

  test('is finished when the utterance ends', async () => {
    const {outcome} = await startSpeech();
    finishUtterance();
    expect(await outcome).toBe('finished');
  });

  test('cancels the previous utterance instead of queueing', async () => {
    const {outcome} = await startSpeech('एक');
    await startSpeech('दो');
    expect(await outcome).toBe('cancelled');
    expect(speechEngine.queue).toMatchObject([{text: 'दो'}]);
  });

  test.each([
    ['stop', () => speech.stop()],
    ['leaving the foreground', () => setAppState('background')],
  ])('is cancelled by %s', async (_, cancelSpeech) => {
    const {outcome} = await startSpeech();
    cancelSpeech();
    expect(await outcome).toBe('cancelled');
    expect(speechEngine.queue).toEqual([]);
  });

  test('never starts after an immediate stop', async () => {
    speech.speak({text: 'एक', voiceId: 'hi-local'});
    speech.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(speechEngine.queue).toEqual([]);
  });

  test('fails on an engine error', async () => {
    const {outcome} = await startSpeech();
    speechEngine.queue[0].onError(new Error('Synthesis failed.'));
    expect(await outcome).toBe('failed');
  });

  test('fails after the timeout when the engine reports nothing', async () => {
    const {outcome} = await startSpeech();
    await jest.advanceTimersByTimeAsync(SPEECH_TIMEOUT_MS);
    expect(await outcome).toBe('failed');
  });
});
