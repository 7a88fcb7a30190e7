/** Makes the region lookup, which runs while rendering, throw a RangeError with `errorMessage`. */
export async function crashScreen(app, errorMessage) {
  await app.page.evaluate((message) => {
    const { Locale } = Intl;
    window.restoreLocale = () => (Intl.Locale = Locale);
    Intl.Locale = function () {
      throw new RangeError(message);
    };
  }, errorMessage);
  // Going offline causes a render.
  await app.goOffline();
}

export function stopCrashing(app) {
  return app.page.evaluate(() => void window.restoreLocale());
}
