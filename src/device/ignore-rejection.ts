/** For a native call whose failure needs no response. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
