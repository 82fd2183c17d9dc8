import {Platform} from 'react-native';

import {audioDevice} from './audioDevice';
import {NativeEmitter} from './NativeEmitter';

export const CLIP_DURATION_MS = 3000;
const SESSION_DEACTIVATION_DELAY_MS = 100;

export class AudioPlayer extends NativeEmitter {
  currentTime = 0;
  duration = CLIP_DURATION_MS / 1000;
  pitchCorrection = null;
  playbackRate = 1;
  playing = false;
  /** One entry per `play` call. */
  playLog = [];

  constructor(source, {keepAudioSessionActive, updateInterval = 500} = {}) {
    super();
    Object.assign(this, {keepAudioSessionActive, source, updateInterval});
    audioDevice.players.push(this);
  }

  replace(source) {
    if (!source) {
      throw new Error('replace() requires a source.');
    }
    this.source = source;
    this.currentTime = 0;
    if (Platform.OS === 'ios') {
      this.pitchCorrection = null;
    }
  }

  setPlaybackRate(playbackRate, pitchCorrection) {
    Object.assign(this, {pitchCorrection, playbackRate});
  }

  play() {
    const {pitchCorrection, playbackRate, source} = this;
    this.playLog.push({
      mode: audioDevice.mode,
      pitchCorrection,
      playbackRate,
      source,
    });
    this.startClock();
  }

  pause() {
    this.stopClock();
    if (Platform.OS === 'ios' && !this.keepAudioSessionActive) {
      setTimeout(
        () =>
          audioDevice.recorders.forEach(recorder => recorder.finishRecording()),
        SESSION_DEACTIVATION_DELAY_MS,
      );
    }
  }

  // The methods below are the system's side, which tests also drive.

  startClock() {
    this.stopClock();
    this.playing = true;
    this.intervalId = setInterval(
      () => this.advanceClock(),
      this.updateInterval,
    );
  }

  /** A phone call or unplugged headphones stop the clock with no finish event. */
  stopClock() {
    this.playing = false;
    clearInterval(this.intervalId);
  }

  /** The position advances even while the JS thread receives no events. */
  advancePosition(elapsedMs) {
    const elapsedSeconds = (elapsedMs / 1000) * this.playbackRate;
    this.currentTime = Math.min(
      this.currentTime + elapsedSeconds,
      this.duration,
    );
  }

  advanceClock() {
    this.advancePosition(this.updateInterval);
    const didJustFinish = this.currentTime === this.duration;
    if (didJustFinish) {
      this.stopClock();
    }
    this.emitStatus({didJustFinish});
  }

  emitStatus(fields) {
    const {currentTime, duration, playing} = this;
    this.emit('playbackStatusUpdate', {
      currentTime,
      didJustFinish: false,
      duration,
      error: null,
      playing,
      ...fields,
    });
  }
}
