export const FORM_SCRIPT_URL = "/api/auth/forms.js";

/** Makes the sign-in forms safe to tap twice and to reload. They also work without it. */
export const FORM_SCRIPT = `
// Replaces a POST history entry with a GET, so that a reload does not submit a wrong code again.
if (document.forms.length > 0) history.replaceState(null, "", document.forms[0].action);

// A second submit would abort the first one's redirect, which carries the single-use grant.
const RESUBMIT_TIMEOUT_MS = 20000;
addEventListener("submit", (event) => {
  const form = event.target;
  if (form.hasAttribute("aria-busy")) return event.preventDefault();
  form.setAttribute("aria-busy", "true");
  // No event reports that the user stopped the navigation.
  setTimeout(() => form.removeAttribute("aria-busy"), RESUBMIT_TIMEOUT_MS);
});

// A page from the back-forward cache is still busy, and its sign-in may have finished.
addEventListener("pageshow", (event) => event.persisted && location.reload());
`;
