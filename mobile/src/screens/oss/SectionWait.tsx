import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { Spinner } from "../../components/Placeholders";

interface Props {
  read: { data: unknown; isError: boolean; refetch: () => unknown };
  failure: string;
}

/** The loading or failed state of one section, kept small since the rest of its screen still works. */
export function SectionWait({ read, failure }: Props): ReactNode {
  const { t } = useTranslation();
  if (read.data !== undefined) return null;
  if (!read.isError) return <Spinner />;
  return <Notice tone="soft" text={failure} action={{ label: t("tryAgain"), onPress: read.refetch }} />;
}
