/** Call before launchApp. Records the URL of each clip that starts, and of each that plays to its end. */
export const trackPlayback = page =>
  page.addInitScript(() => {
    window.playbackLog = {startedUrls: [], finishedUrls: []};
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const url = decodeURIComponent(this.src);
      window.playbackLog.startedUrls.push(url);
      // Replacing a finished clip cancels its pending `ended` event, so this uses the last `timeupdate`.
      const handleTimeUpdate = () => {
        if (this.ended) {
          this.removeEventListener('timeupdate', handleTimeUpdate, {
            capture: true,
          });
          window.playbackLog.finishedUrls.push(url);
        }
      };
      this.addEventListener('timeupdate', handleTimeUpdate, {capture: true});
      return play.call(this);
    };
  });

export const getPlaybackLog = page => page.evaluate(() => window.playbackLog);
