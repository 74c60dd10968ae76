export function AssignmentsScreen(): null {
  return null;
}
