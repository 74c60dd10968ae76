import { installParts } from "@lullakin/mobile/src/parts";
import { registerRootComponent } from "expo";
import { DevApp } from "./src/DevApp";
import { localPush } from "./src/localPush";
import { personaSignIn } from "./src/personaSignIn";
import { sandboxBilling } from "./src/sandboxBilling";

installParts({
  serverUrl: String(process.env.EXPO_PUBLIC_DEV_SERVER_URL),
  signIn: personaSignIn,
  push: localPush,
  billing: sandboxBilling,
});
registerRootComponent(DevApp);
