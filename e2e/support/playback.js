/** Call before launchApp. Records the URL of each clip that starts, and of each that plays to its end. */
export const trackPlayback = page =>
  page.addInitScript(() => {
    window.playbackLog = {startedUrls: [], finishedUrls: []};
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const url = decodeURIComponent(this.src);
      window.playbackLog.startedUrls.push(url);
      this.addEventListener(
        'ended',
        () => window.playbackLog.finishedUrls.push(url),
        {once: true},
      );
      return play.call(this);
    };
  });

export const getPlaybackLog = page => page.evaluate(() => window.playbackLog);
