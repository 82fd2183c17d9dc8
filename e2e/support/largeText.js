/** Call before launchApp. react-native-web hard-codes `fontScale`, so this rewrites the bundle. */
export const emulateFontScale = (page, fontScale) =>
  page.route(/index.*\.(bundle|js)/, async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace(/fontScale: ?1\b/g, `fontScale: ${fontScale}`),
    });
  });
