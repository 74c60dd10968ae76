export function LatestPosts(): null {
  return null;
}
