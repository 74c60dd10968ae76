import { REFUSALS, obstacleTo, type Assignment, type AssignmentAction } from "@lullakin/contract";
import { useViewer } from "../../hooks/useAssignmentActions";
import { useNow } from "../../hooks/useNow";

/** Why an open form cannot be sent, in the server's words. The form stays, so that nothing typed is lost. */
export function useObstacle(action: AssignmentAction, assignment: Assignment | undefined): string | null {
  const viewer = useViewer();
  const now = useNow();
  const code = assignment && obstacleTo(action, assignment, viewer, now);
  return code ? REFUSALS[code][1] : null;
}
