const FONT_SCALE = 2;

// react-native-web has no system text size. These two functions emulate it.

/** Call before launchApp. Makes useWindowDimensions report FONT_SCALE. */
export const emulateFontScale = page =>
  page.route(/index.*\.(bundle|js)/, async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace(/fontScale: ?1\b/g, `fontScale: ${FONT_SCALE}`),
    });
  });

/** Scales the rendered text as a phone would, within each Text's own scaling props. */
export const scaleRenderedText = page =>
  page.evaluate(fontScale => {
    const findScalingProps = element => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey].return;
      while (
        typeof fiber.type !== 'string' &&
        !fiber.memoizedProps?.maxFontSizeMultiplier
      ) {
        fiber = fiber.return;
      }
      return fiber.memoizedProps;
    };

    for (const element of document.querySelectorAll('[dir="auto"]')) {
      const {allowFontScaling = true, maxFontSizeMultiplier = 1} =
        findScalingProps(element);
      const scale = allowFontScaling
        ? Math.min(fontScale, maxFontSizeMultiplier)
        : 1;
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, FONT_SCALE);
