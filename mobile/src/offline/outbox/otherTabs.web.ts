export function watchOtherTabs(keyPrefix: string, onChange: () => void): () => void {
  const watch = new AbortController();
  addEventListener("storage", ({ key }) => key?.startsWith(keyPrefix) && onChange(), { signal: watch.signal });
  return () => watch.abort();
}
