import type { ReactNode } from "react";
import { AdSlot } from "../../billing/AdSlot";
import { Screen } from "../../components/Screen";
import { JoinRequestNotice } from "../members/JoinRequestNotice";
import { LatestPosts } from "../oss/LatestPosts";
import { DashboardHeader } from "./DashboardHeader";

export function DashboardScreen(): ReactNode {
  return (
    <Screen header={<DashboardHeader />}>
      <JoinRequestNotice />
      <LatestPosts />
      <AdSlot />
    </Screen>
  );
}
