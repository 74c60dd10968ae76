export function AssignmentFormScreen(): null {
  return null;
}
