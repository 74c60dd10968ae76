export function AssignmentScreen(): null {
  return null;
}
