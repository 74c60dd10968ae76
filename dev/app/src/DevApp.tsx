import { App } from "@lullakin/mobile/src/App";
import { Avatar } from "@lullakin/mobile/src/components/Avatar";
import { Button } from "@lullakin/mobile/src/components/Button";
import { ListRow } from "@lullakin/mobile/src/components/ListRow";
import { Sheet } from "@lullakin/mobile/src/components/Sheet";
import { appParts } from "@lullakin/mobile/src/parts";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PERSONAS, PERSONA_IDS } from "../../personas";
import { usePersonaPrompt } from "./personaSignIn";

function PersonaPicker(): ReactNode {
  const choose = usePersonaPrompt((state) => state.choose);
  if (!choose) return null;
  return (
    <Sheet title="Development sign-in" onClose={() => choose("cancelled")}>
      {PERSONA_IDS.map((persona) => {
        const { name, about } = PERSONAS[persona];
        return (
          <ListRow
            key={persona}
            leading={<Avatar person={{ displayName: name, photoUrl: null }} />}
            title={name}
            detail={about}
            onPress={() => choose(persona)}
          />
        );
      })}
      <Button icon="mail-outline" label="Sign in by mailed code" onPress={() => choose("mail")} />
      <Button
        kind="secondary"
        label="Open the dev mailbox"
        onPress={() => Linking.openURL(`${appParts().serverUrl}/dev/mailbox`)}
      />
      <Button kind="quiet" label="Cancel" onPress={() => choose("cancelled")} />
    </Sheet>
  );
}

export function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <App />
      <PersonaPicker />
    </SafeAreaProvider>
  );
}
