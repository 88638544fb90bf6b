// A browser has no setting for larger text, so these do to the page what a phone's does to the app.

/** Has the app lay itself out for `scale`. Call it before the page is opened. */
export const reportTextScale = (page, scale) =>
  page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text()
    const body = script.replaceAll('{fontScale:1,', `{fontScale:${scale},`)
    await route.fulfill({ contentType: 'text/javascript', body })
  })

/** Enlarges the texts drawn so far, each up to its own `maxFontSizeMultiplier`. */
export const enlargeText = (page, scale) =>
  page.locator('[dir="auto"]:not([data-enlarged])').evaluateAll((texts, most) => {
    for (const text of texts) {
      let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))]
      while (fiber.type?.displayName !== 'Text') fiber = fiber.return
      const { allowFontScaling = true, maxFontSizeMultiplier = most } = fiber.memoizedProps
      const factor = allowFontScaling ? Math.min(most, maxFontSizeMultiplier) : 1
      const { fontSize, lineHeight } = getComputedStyle(text)
      text.style.fontSize = `calc(${fontSize} * ${factor})`
      if (lineHeight !== 'normal') text.style.lineHeight = `calc(${lineHeight} * ${factor})`
      text.dataset.enlarged = ''
    }
  }, scale)
