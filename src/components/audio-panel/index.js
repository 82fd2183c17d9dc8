export {default as AudioPanel} from './AudioPanel';
export {default as RecordControl} from './RecordControl';
export {default as RecordingTrack} from './RecordingTrack';
