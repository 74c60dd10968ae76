export const home = {
  greeting: {
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
  },
  invite: "Invite",
  open: { title: "Open assignments", none: "Nothing is waiting for a sitter." },
  upcoming: {
    title: "My upcoming",
    none: "An assignment of yours moves here when someone takes it.",
  },
  ended: { title: "Ready to mark done" },
  empty: {
    never: "No assignments yet",
    forNow: "Nothing open right now",
    guardian: "Post a time, and whoever can will take it.",
    babysitter: "You’ll hear when a guardian posts one.",
  },
  steps: {
    title: "Get started",
    done: "Done",
    child: { title: "Add a child", detail: "Name, age and allergies for the sitter" },
    invite: { title: "Invite someone", detail: "Share your code with people you trust" },
    post: { title: "Post an assignment", detail: "Say when you need a sitter" },
  },
} as const;
