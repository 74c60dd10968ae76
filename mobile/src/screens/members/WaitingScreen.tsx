import type { MyGroup } from "@lullakin/contract";

export function WaitingScreen(_props: { group: MyGroup }): null {
  return null;
}
