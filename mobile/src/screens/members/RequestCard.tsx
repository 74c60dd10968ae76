import type { Member, Role } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Words } from "../../components/Words";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useNow } from "../../hooks/useNow";
import { space } from "../../theme/scales";
import { agoLabel } from "../../utils/time";
import { RoleBadge } from "./RoleBadge";
import { VerifiedEmail } from "./VerifiedEmail";

interface Props {
  request: Member;
  approving: boolean;
  declining: boolean;
  onApprove: (role: Role) => Promise<void>;
  onDecline: () => void;
}

export function RequestCard({ request, approving, declining, onApprove, onDecline }: Props): ReactNode {
  const { t } = useTranslation("members");
  const isCompact = useIsCompact();
  const now = useNow();
  const { displayName: name, email, note } = request;
  const otherRole = request.role === "guardian" ? "babysitter" : "guardian";
  const answering = approving || declining;

  return (
    <Card>
      <ListRow
        leading={!isCompact && <Avatar person={request} tone="warning" />}
        title={name}
        detail={agoLabel(request.requestedAt, now)}
        trailing={<RoleBadge role={request.role} />}
      />
      <VerifiedEmail email={email} />
      {note ? <Words>{t("request.note", { note })}</Words> : null}
      <Column gap="xs" style={{ marginBottom: -space.sm }}>
        <ButtonRow>
          <Button
            kind="secondary"
            label={t("decline.button")}
            spokenLabel={t("decline.spoken", { name })}
            busy={declining}
            disabled={answering}
            onPress={onDecline}
          />
          <Button
            label={t("approve.button")}
            spokenLabel={t("approve.spoken", { name })}
            busy={approving}
            disabled={answering}
            onPress={() => onApprove(request.role)}
          />
        </ButtonRow>
        <Button
          kind="quiet"
          label={t(`approve.instead.${otherRole}`)}
          spokenLabel={t("approve.insteadSpoken", { action: t(`approve.instead.${otherRole}`), name })}
          disabled={answering}
          onPress={() => onApprove(otherRole)}
        />
      </Column>
    </Card>
  );
}
