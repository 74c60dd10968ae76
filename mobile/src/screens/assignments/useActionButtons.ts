import { allowedActions, type Assignment, type AssignmentAction } from "@lullakin/contract";
import { useTranslation } from "react-i18next";
import type { Transition } from "../../api/assignments";
import type { PressHandler } from "../../components/Touchable";
import { useAssignmentTransition, useViewer } from "../../hooks/useAssignmentActions";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { ask, toast, type Question } from "../../stores/prompts";

interface ActionButton {
  label: string;
  onPress: PressHandler;
  busy?: boolean;
  disabled?: boolean;
}

interface ActionButtons {
  main: ActionButton | undefined;
  others: ActionButton[];
  /** Why the last one failed. It outlasts its button, which a lost race takes away. */
  fault: Error | null;
}

/** The detail screen's own buttons. A pending change and the care log draw theirs. */
export function useActionButtons(assignment: Assignment): ActionButtons {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const viewer = useViewer();
  const now = useNow();
  const allowed = allowedActions(assignment, viewer, now);
  const { id, postedBy, taker, startAt } = assignment;
  const { mutate, isPending, variables, error } = useAssignmentTransition(id);

  function transitionButton(transition: Transition, label: string, warning?: Question): ActionButton {
    async function onPress(): Promise<void> {
      const choices = { confirmLabel: label, cancelLabel: t("confirm.keep"), destructive: true };
      if (warning && !(await ask({ ...warning, ...choices }))) return;
      mutate(transition, { onSuccess: () => toast(t(`outcomes.${transition}`)) });
    }
    return { label, onPress, busy: isPending && variables === transition, disabled: isPending };
  }

  const isPoster = postedBy === viewer.userId;
  const buttons: Partial<Record<AssignmentAction, ActionButton>> = {
    take: transitionButton("take", t(isPoster ? "actions.takeMyself" : "actions.take")),
    done: transitionButton("done", t("actions.done")),
    edit: { label: t("actions.edit"), onPress: () => navigation.navigate("AssignmentForm", { id }) },
    proposeChange: { label: t("actions.proposeChange"), onPress: () => navigation.navigate("ProposeChange", { id }) },
    release: transitionButton("release", t("actions.release"), {
      title: t("confirm.releaseTitle"),
      message: t(now >= Date.parse(startAt) ? "confirm.releaseLate" : "confirm.release"),
    }),
    cancel: transitionButton("cancel", t("actions.cancel"), {
      title: t("confirm.cancelTitle"),
      message:
        taker && taker.id !== viewer.userId
          ? t("confirm.cancelTaken", { name: taker.displayName })
          : t("confirm.cancelOpen"),
    }),
  };

  const mainAction = allowed.find((action) => action === "done" || (action === "take" && !isPoster));
  return {
    main: mainAction && buttons[mainAction],
    others: allowed.filter((action) => action !== mainAction).flatMap((action) => buttons[action] ?? []),
    fault: error,
  };
}
