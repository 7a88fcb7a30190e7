/** Calls a function's handler in this process. A null `uid` is a signed-out caller. */
export function callAs(uid, callable, data) {
  return callable.run({ auth: uid === null ? undefined : { uid }, data });
}
