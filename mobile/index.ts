import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { mailSignIn } from "./src/auth/mailSignIn";
import { keepAppShell } from "./src/offline/appShell";
import { installParts } from "./src/parts";
import { belongsToGroup } from "./src/stores/belonging";
import { ownServerUrl } from "./src/utils/address";

installParts({ serverUrl: ownServerUrl(), signIn: mailSignIn });
// Not sooner, so that opening an invite link downloads nothing extra.
belongsToGroup.subscribe((belongs) => belongs && keepAppShell());
registerRootComponent(App);
