export const groups = {
  create: "Create group",
  join: "Join with code",
  switcher: {
    open: "{{name}}. Switch group",
    title: "Your groups",
    pending: "Waiting for approval",
    removed: "Request declined",
  },
  start: {
    title: "Hello, {{name}}",
    lead: "Start a group for your children, or join one with the code you were sent.",
  },
  family: {
    children: "Children",
    childrenDetail: "Ages, allergies and notes",
    members: "Members",
    membersDetail: "Who is in the group",
    invite: "Invite someone",
    inviteDetail: "Share the code or its QR",
    trophies: "Trophies",
    trophiesDetail: "Your points and progress",
    settingsDetail: "Profile, notifications and account",
  },
} as const;
