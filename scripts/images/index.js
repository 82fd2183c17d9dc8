export {buildArtwork} from './artwork';
