import {buildArtwork} from './artwork';

buildArtwork();
