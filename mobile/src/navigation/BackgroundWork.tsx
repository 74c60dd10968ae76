import { useEntitlementRefresh } from "../billing/useEntitlement";
import { useConnectionWatch } from "../hooks/useConnectionWatch";
import { useDepartureCleanup } from "../hooks/useDepartureCleanup";
import { useEndedRequestNotice } from "../hooks/useEndedRequestNotice";
import { useLiveChat } from "../hooks/useLiveChat";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { useProfileRefresh } from "../hooks/useMe";
import { useOutboxDelivery } from "../hooks/useOutboxDelivery";
import { useMyUpcoming } from "../hooks/useMyUpcoming";
import { usePushBridge } from "../notifications/usePushBridge";

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork(): null {
  useConnectionWatch();
  useLiveUpdates();
  useLiveChat();
  useProfileRefresh();
  useOutboxDelivery();
  useMyUpcoming();
  useDepartureCleanup();
  useEndedRequestNotice();
  usePushBridge();
  useEntitlementRefresh();
  return null;
}
