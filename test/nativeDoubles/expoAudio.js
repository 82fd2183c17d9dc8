// jest.mock('expo-audio', () => require('.../test/nativeDoubles/expoAudio'));
import {useState} from 'react';

import {audioDevice, DEFAULT_AUDIO_MODE} from './audioDevice';
import {AudioPlayer} from './AudioPlayer';
import {AudioRecorder} from './AudioRecorder';

// Like the real preset, this one is stereo and omits metering.
export const RecordingPresets = {
  HIGH_QUALITY: {extension: '.m4a', numberOfChannels: 2},
};

export const createAudioPlayer = (source, options) =>
  new AudioPlayer(source, options);

export const useAudioRecorder = options =>
  useState(() => new AudioRecorder(options))[0];

export const setAudioModeAsync = async mode => {
  if (audioDevice.modeError) {
    throw audioDevice.modeError;
  }
  audioDevice.mode = {...DEFAULT_AUDIO_MODE, ...mode};
};

export const getRecordingPermissionsAsync = async () => ({
  granted: audioDevice.permissionStatus === 'granted',
});

export const requestRecordingPermissionsAsync = async () => {
  audioDevice.permissionRequestCount += 1;
  audioDevice.permissionStatus = audioDevice.permissionResponse;
  return getRecordingPermissionsAsync();
};
