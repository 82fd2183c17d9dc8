import {delay} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';

import {audioDevice} from './audioDevice';
import {CACHE_URI, writeDiskFile} from './disk';
import {NativeEmitter} from './NativeEmitter';

export const PREPARE_DURATION_MS = 100;
const MIN_NONEMPTY_DURATION_MS = 200;

export class AudioRecorder extends NativeEmitter {
  /** 'idle', 'prepared', 'recording' or 'paused'. */
  state = 'idle';
  uri = '';
  /** False once the system stops the input, which iOS omits from `state`. */
  isInputActive = true;

  constructor(options) {
    super();
    this.constructorOptions = options;
    this.options = options;
    audioDevice.recorders.push(this);
  }

  get isRecording() {
    return this.state === 'recording' && this.isInputActive;
  }

  async prepareToRecordAsync(options) {
    if (Platform.OS === 'android' && this.state !== 'idle') {
      throw new Error('AudioRecorder has already been prepared.');
    }
    await delay(PREPARE_DURATION_MS);
    // iOS reuses the previous file unless options are passed.
    if (options || Platform.OS === 'android' || !this.uri) {
      this.createFile();
    }
    if (audioDevice.prepareError) {
      throw audioDevice.prepareError;
    }
    this.options = options ?? this.options;
    this.state = 'prepared';
  }

  record({forDuration} = {}) {
    if (audioDevice.permissionStatus !== 'granted') {
      throw new Error('Recording permission has not been granted.');
    }
    if (Platform.OS === 'ios' && !audioDevice.mode.allowsRecording) {
      throw new Error('The audio mode does not allow recording.');
    }
    if (Platform.OS === 'android' && !audioDevice.canStartRecording) {
      throw new Error('start failed.');
    }
    this.isInputActive = audioDevice.canStartRecording;
    this.state = 'recording';
    this.startedAt = Date.now();
    if (forDuration) {
      this.timeoutId = setTimeout(
        () => this.finishRecording(),
        forDuration * 1000,
      );
    }
  }

  async stop() {
    if (Platform.OS === 'android') {
      this.finishRecording();
      return audioDevice.canFinalizeRecording ? {url: this.uri} : {};
    }
    // iOS ignores stop() on a recorder that is only prepared.
    if (['recording', 'paused'].includes(this.state)) {
      this.finishRecording();
    }
  }

  getStatus() {
    const {isMeteringEnabled} =
      Platform.OS === 'android' ? this.constructorOptions : this.options;
    const isRecording = this.state === 'recording';
    return {
      canRecord: this.state !== 'idle',
      durationMillis: isRecording ? Date.now() - this.startedAt : 0,
      isRecording,
      metering: isMeteringEnabled ? audioDevice.meteringDecibels : undefined,
    };
  }

  // The methods below are the system's side, which tests also drive.

  createFile() {
    this.uri = `${CACHE_URI}/recording-${randomUUID()}.m4a`;
    writeDiskFile(this.uri, '');
  }

  finishRecording() {
    this.dropDurationLimit();
    if (Date.now() - this.startedAt >= MIN_NONEMPTY_DURATION_MS) {
      writeDiskFile(this.uri, 'aac frames');
    }
    this.state = 'idle';
    this.emitFinish();
  }

  emitFinish(fields) {
    this.emit('recordingStatusUpdate', {
      error: null,
      hasError: false,
      isFinished: true,
      ...fields,
    });
  }

  dropDurationLimit() {
    clearTimeout(this.timeoutId);
  }

  /** A phone call pauses the recorder and emits no event. */
  simulateInterruption() {
    this.dropDurationLimit();
    this.state = 'paused';
  }

  /** iOS abandons the current file and prepares a new one. */
  simulateMediaServicesReset() {
    this.dropDurationLimit();
    this.createFile();
    this.state = 'prepared';
    this.emitFinish({mediaServicesDidReset: true});
  }
}
