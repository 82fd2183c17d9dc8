import {CategoriesArtwork, PhrasesArtwork, RecordingArtwork} from './Artwork';

export const PAGES = [
  {
    Artwork: PhrasesArtwork,
    title: 'Phrases first',
    message:
      'Skip the grammar tables. Learn what people really say, and use it the same day.',
  },
  {
    Artwork: RecordingArtwork,
    title: 'Listen, then say it',
    message:
      'Record yourself and hear both, one after the other. Your voice stays on this phone.',
  },
  {
    Artwork: CategoriesArtwork,
    title: 'Start for free',
    message:
      'Greetings, Daily Life, Family and Friends are free. Premium opens every category and game.',
  },
];
