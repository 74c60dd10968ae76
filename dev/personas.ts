/** The people whom the dev sign-in offers. */
export const PERSONAS = {
  nora: { name: "Nora", about: "Guardian of Maple Street" },
  mia: { name: "Mia", about: "Babysitter" },
  theo: { name: "Theo", about: "Babysitter" },
  newcomer: { name: "A newcomer", about: "Starts with no name and no group" },
} as const;

export type Persona = keyof typeof PERSONAS;

export const PERSONA_IDS = Object.keys(PERSONAS) as Persona[];
