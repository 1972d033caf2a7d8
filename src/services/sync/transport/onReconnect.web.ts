/** Not NetInfo, which ignores the `online` event in any browser that has `navigator.connection`. */
export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
