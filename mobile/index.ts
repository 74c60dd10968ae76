import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { mailSignIn } from "./src/auth/mailSignIn";
import { installParts } from "./src/parts";
import { ownServerUrl } from "./src/utils/address";

installParts({ serverUrl: ownServerUrl(), signIn: mailSignIn });
registerRootComponent(App);
