export const welcome = {
  purpose: "Plan babysitting with the people you already trust.",
  people: { title: "Only your people", detail: "Invite family and friends with a code." },
  ask: { title: "Ask once", detail: "Post a time. Whoever can, takes it." },
  know: { title: "Know how it went", detail: "Naps and diapers, logged as they happen." },
  signIn: "Sign in",
  noPassword: "We email you a code. No password needed.",
  invited: "You’ve opened an invite. Sign in to see who it’s from.",
  notice: {
    cancelled: "Sign-in was cancelled. Try again whenever you’re ready.",
    expired: "You’ve been signed out. Sign in again to carry on.",
    unreachable: "We couldn’t reach Lullakin. Check your internet, then press Sign in to try again.",
    failed: "That sign-in didn’t finish. Press Sign in to try again.",
  },
  onboarding: {
    title: "What should we call you?",
    lead: "Use the name your family knows you by.",
    name: "Your name",
    example: "Like Grandma Ruth",
    signedInAs: "Signed in as {{email}}",
    otherAccount: "Use another account",
  },
} as const;
