export function readStandInState(app, name) {
  return app.page.evaluate((key) => JSON.parse(localStorage[key] ?? '{}'), `dev.${name}`);
}

/** Changes a stand-in's stored state, such as 'device' or 'speech', and restarts the app. */
export async function restartWithStandInState(app, name, changes) {
  const json = JSON.stringify({ ...(await readStandInState(app, name)), ...changes });
  await app.page.evaluate((item) => localStorage.setItem(...item), [`dev.${name}`, json]);
  await app.restart();
}
