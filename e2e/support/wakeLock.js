/** Call before launchApp. Replaces the Screen Wake Lock API with a double that counts held locks. */
export const trackWakeLocks = page =>
  page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount += 1;
      return {
        release: () => {
          window.wakeLockCount -= 1;
        },
      };
    };
  });

export const getWakeLockCount = page =>
  page.evaluate(() => window.wakeLockCount);
