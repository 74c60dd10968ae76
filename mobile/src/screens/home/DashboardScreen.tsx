import type { ReactNode } from "react";
import { AdSlot } from "../../billing/AdSlot";
import { Screen } from "../../components/Screen";
import { usePostButton } from "../assignments/usePostButton";
import { JoinRequestNotice } from "../members/JoinRequestNotice";
import { LatestPosts } from "../oss/LatestPosts";
import { DashboardHeader } from "./DashboardHeader";
import { Plans } from "./Plans";

export function DashboardScreen(): ReactNode {
  return (
    <Screen header={<DashboardHeader />} add={usePostButton()}>
      <JoinRequestNotice />
      <Plans />
      <LatestPosts />
      <AdSlot />
    </Screen>
  );
}
