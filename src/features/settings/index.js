export {default as SettingsScreen} from './SettingsScreen';
export {default as VoiceScreen} from './VoiceScreen';
