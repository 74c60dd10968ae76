export function NewPostScreen(): null {
  return null;
}
