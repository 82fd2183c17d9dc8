/** `status` is an error status of a media file, and `medium` is 'audio' or 'image'. */
export const getMediaErrorMessage = (status, medium) => {
  if (status === 'diskFull') {
    return 'Your phone is out of space. Free some up to download audio.';
  }
  return medium === 'image'
    ? 'Pictures need a connection the first time.'
    : 'Audio needs a connection the first time.';
};
