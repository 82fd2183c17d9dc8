export {buildArtwork} from './artwork';
export {getPictureSource, renderPicture} from './wordPictures';
