export const calendar = {
  picker: { date: "{{label}}, date", time: "{{label}}, time", choose: "Choose a date", clear: "Clear: {{label}}" },
} as const;
