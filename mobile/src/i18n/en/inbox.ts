export const inbox = {
  title: "Inbox",
  unreadCount: "{{n, number}} unread",
  unreadOver: "More than {{n, number}} unread",
  markRead: "Mark read",
  markThisRead: "Mark read: {{sentence}}",
  markEverythingRead: "Mark all read",
  meta: "{{group}} · {{when}}",
  spokenUnread: "Unread.",
  empty: {
    title: "Nothing here yet",
    text: "New assignments, messages and join requests from all your groups will show up here.",
  },
  gone: { postGone: "Post deleted", requestGone: "No longer waiting" },
  deadEnd: {
    postGone: { title: "This post was deleted", text: "Its comments went with it." },
    requestGone: {
      title: "This request is no longer waiting",
      text: "A guardian has answered it, or it was withdrawn. There is nothing left to do.",
    },
    joinDeclined: {
      title: "Your request wasn’t approved",
      text: "If you think that is a mistake, talk to the person who invited you to {{group}}.",
    },
    removedFromGroup: {
      title: "You were removed from this group",
      text: "If you think that is a mistake, ask a guardian of {{group}} for a new invite.",
    },
  },
  link: {
    title: "Notification",
    goHome: "Go to Home",
    missingTitle: "This is no longer here",
    missing:
      "It may be from a group that you’re no longer in, or meant for another account. You’re signed in as {{email}}.",
  },
  settings: {
    title: "Notifications",
    open: "Notification settings",
    mailOnly:
      "We email you what stays unread for two minutes, and reminders right away. Choose what is worth an email.",
    mailAndPush:
      "Choose what you get alerts for. We also email you what stays unread for two minutes, and reminders right away.",
    frequent: "Chat and comments",
    frequentNote: "These can be frequent, so we email them only if you ask.",
    footnote:
      "Emails go to {{email}} and never hold message text or details about a child. Your inbox gets everything, whatever you choose here.",
    alsoMail: { messages: "Also email me messages", comments: "Also email me comments" },
  },
  categories: {
    assignments: { title: "Assignments", detail: "Posted, taken, released, cancelled or expired." },
    changes: { title: "Change requests", detail: "A proposed change and its answer." },
    reminders: { title: "Reminders", detail: "One hour before an assignment you took." },
    members: { title: "Members", detail: "Join requests, answers, roles and who left." },
    messages: { title: "Messages", detail: "In the group chat and assignment chats." },
    comments: { title: "Comments", detail: "On your posts in Oss." },
  },
} as const;
