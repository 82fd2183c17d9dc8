export {default as SoundsScreen} from './SoundsScreen';
