export const assignments = {
  status: { open: "Open", taken: "Taken", yours: "Yours", done: "Done", cancelled: "Cancelled", expired: "Expired" },
  hours: "{{start}}–{{end}}",
  hoursOvernight: "{{start}}–{{weekday}} {{end}}",
  card: {
    yesterday: "yesterday",
    today: "today",
    tomorrow: "tomorrow",
    inDays: "in {{days, number}} days",
    changeWaiting: "change proposed",
    neededNow: "needs someone now",
    isSitting: "{{name}} is sitting",
    wasSitting: "with {{name}}",
  },
} as const;
