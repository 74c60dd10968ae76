import type { ReactNode } from "react";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Words } from "../../components/Words";

/** Takes a full row, because the address is what a guardian identifies a person by. */
export function VerifiedEmail({ email }: { email: string | undefined }): ReactNode {
  if (!email) return null;
  return (
    <Row gap="sm">
      <Icon name="shield-checkmark-outline" color="good" />
      <Words selectable>{email}</Words>
    </Row>
  );
}
