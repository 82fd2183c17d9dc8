const which = require('which');

const browserOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-quic',
  ],
};

module.exports = {browserOptions};
