export const members = {
  title: "Members",
  asking: "Asking to join",
  inGroup: "In the group",
  alone: "It’s just you so far. Invite the people you trust with your children.",
  invite: "Invite someone",
  you: "{{name}} (you)",
  saving: "Saving…",
  spokenRow: "{{name}}, {{role}}. {{joined}}",
  joined: {
    founding: "Created the group, {{date}}",
    code: "Joined by code, {{date}}",
    approval: "Approved by {{name}}, {{date}}",
  },
  notice: {
    asking_one: "{{name}} is asking to join.",
    asking_other: "{{count, number}} people are asking to join.",
    review: "Review",
  },
  request: {
    note: "“{{note}}”",
    verified: "Anyone can type a name, but the email address is verified.",
    settledTitle: "Nothing left to answer",
  },
  approve: {
    button: "Approve",
    spoken: "Approve {{name}}",
    instead: { guardian: "Approve as guardian instead", babysitter: "Approve as babysitter instead" },
    insteadSpoken: "{{action}}: {{name}}",
    done: "{{name}} is in the group",
  },
  decline: {
    button: "Decline",
    spoken: "Decline {{name}}",
    title: "Decline {{name}}?",
    message: "They’ll be told that the answer was no, and can ask again.",
    block: "Decline and block",
    blockMessage: "Blocking stops them from asking again. It also replaces the invite code for everyone.",
    done: "Request declined",
    blockDone: "{{name}} is blocked, and the invite code is new",
  },
  blocked: {
    title: "Blocked",
    lift: "Unblock",
    spoken: "Unblock {{name}}",
    done: "{{name}} can ask to join again",
  },
  role: {
    guardian: {
      button: "Make guardian",
      title: "Make {{name}} a guardian?",
      message: "Guardians manage children, assignments and invites. They can change or remove any member, you too.",
      done: "{{name}} is now a guardian",
    },
    babysitter: {
      button: "Make babysitter",
      title: "Make {{name}} a babysitter?",
      message: "They’ll be told. They can still take assignments, but no longer manage children or members.",
      done: "{{name}} is now a babysitter",
    },
    own: {
      button: "Become a babysitter",
      title: "Step down as guardian?",
      message: "You’ll no longer manage children or members, and only a guardian can change that back.",
      done: "You’re now a babysitter",
    },
  },
  remove: {
    button: "Remove from group",
    title: "Remove {{name}}?",
    message:
      "They lose access at once and will be told. Their assignments that haven’t ended open up again, and what they wrote stays.\n\nThis also replaces the invite code, so invites that you’ve already sent stop working.",
    confirm: "Remove",
    done: "{{name}} was removed, and the invite code is new",
  },
  removed: {
    title: "You were removed from {{group}}",
    message: "A guardian removed you, so the group is no longer on this device. To come back, ask for a new invite.",
  },
  leave: {
    button: "Leave group",
    title: "Leave {{group}}?",
    message:
      "The guardians will be told. Assignments that you took and that haven’t ended open up again, and what you wrote stays. To come back, you’ll need an invite code.",
    confirm: "Leave",
    done: "You left {{group}}",
  },
  lastGuardian: {
    title: "You’re the last guardian",
    withOthers: "A group always needs a guardian. Make someone else a guardian of {{group}} first.",
    alone:
      "A group always needs a guardian. Invite someone and make them a guardian first, or delete {{group}} in Settings.",
    openMembers: "Choose a guardian",
  },
  waiting: {
    title: "Waiting for approval",
    text: "We’ve told the guardians. This screen opens the group as soon as one says yes.",
    sent: "Request sent",
    sentAs: { guardian: "{{when}} · as guardian", babysitter: "{{when}} · as babysitter" },
    next: "A guardian approves",
    willMail: "We’ll email you if you’ve closed the app.",
    wontMail: "Your emails about this are off, so look here for the answer.",
  },
  withdraw: {
    button: "Withdraw request",
    title: "Withdraw your request?",
    message: "The guardians of {{group}} will no longer see it. To ask again, you’ll need a working invite code.",
    confirm: "Withdraw",
    cancel: "Keep waiting",
    done: "Request withdrawn",
  },
  requestEnded: {
    title: "Your request has ended",
    message:
      "You are no longer waiting to join {{group}}. The group may have been deleted. If that’s a surprise, have a word with the person who invited you.",
  },
  declined: {
    title: "Not this time",
    text: "The guardians of {{group}} didn’t approve your request. If that’s a surprise, have a word with the person who invited you.",
    dismiss: "Got it",
  },
} as const;
