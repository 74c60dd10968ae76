import { request } from "@lullakin/mobile/src/api/http";
import { mailSignIn } from "@lullakin/mobile/src/auth/mailSignIn";
import type { SignInService } from "@lullakin/mobile/src/auth/SignInService";
import { create } from "zustand";
import type { Persona } from "../../personas";

type Choice = Persona | "mail" | "cancelled";

export const usePersonaPrompt = create<{ choose: ((choice: Choice) => void) | null }>(() => ({ choose: null }));

export const personaSignIn: SignInService = {
  ...mailSignIn,
  async start() {
    const choice = await new Promise<Choice>((choose) => usePersonaPrompt.setState({ choose }));
    usePersonaPrompt.setState({ choose: null });
    if (choice === "cancelled") return choice;
    return choice === "mail" ? mailSignIn.start() : request("post", `/dev/sessions/${choice}`);
  },
};
