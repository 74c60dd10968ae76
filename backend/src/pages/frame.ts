import { html, Markup } from "../utils/html";
import { FORM_SCRIPT_URL } from "./formScript";

const styles = new Markup(`<style>
:root { color-scheme: light dark; --page: #F8F7FC; --card: #FFFFFF; --outline: #85839B; --text: #17152B;
  --soft: #5D5B73; --brand: #4B42D6; --on-brand: #FFFFFF; --bad: #B42318; --bad-tint: #FDECEA;
  --good: #166534; --good-tint: #E5F6EB; }
@media (prefers-color-scheme: dark) {
  :root { --page: #100F1A; --card: #1B1A29; --outline: #7C7A96; --text: #F4F3FA; --soft: #ADABC2; --brand: #A19CFA;
    --on-brand: #100F1A; --bad: #FA8F86; --bad-tint: #3E1D1C; --good: #5FD98C; --good-tint: #143322; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1.0625rem/1.45 -apple-system, "Segoe UI", Roboto, system-ui, sans-serif; }
main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
main { max-width: 440px; margin: auto; padding: min(32px, 4vh) 16px; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 12px; font-size: 1.375rem; font-weight: 700; }
h1 { font-size: 1.75rem; line-height: 1.2; }
p, label { color: var(--soft); }
strong { color: var(--text); }
label { margin: 8px 0 -6px; font-size: 0.9375rem; font-weight: 600; }
input, button, a { min-height: 52px; padding: 13px 16px; border-radius: 12px; font: inherit; }
input { border: 1px solid var(--outline); background: var(--card); color: inherit; }
input[aria-invalid="true"] { border-color: var(--bad); outline-color: var(--bad); }
#code { font-size: 1.75rem; font-weight: 700; letter-spacing: 0.25em; text-align: center; }
button, a { border: 0; background: none; color: var(--brand); font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
button:active, a:active, [aria-busy] button { opacity: 0.7; }
.primary { background: var(--brand); color: var(--on-brand); }
[role="alert"], [role="status"] { padding: 12px 16px; border-radius: 12px; }
[role="alert"] { background: var(--bad-tint); color: var(--bad); }
[role="status"] { background: var(--good-tint); color: var(--good); }
</style>`);

export function framePage(title: string, content: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Lullakin</title>
        ${styles}
      </head>
      <body>
        <main>
          <header>
            <svg width="44" height="44" viewBox="0 0 100 100" aria-hidden="true">
              <rect width="100" height="100" rx="26" fill="#5F4BE2" />
              <path d="M45 25a26 26 0 1 0 31 32 24 24 0 0 1-31-32z" fill="#FFE9A8" />
            </svg>
            Lullakin
          </header>
          <h1>${title}</h1>
          ${content}
        </main>
        <script src="${FORM_SCRIPT_URL}"></script>
      </body>
    </html>`.source;
}
