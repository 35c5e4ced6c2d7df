/** The one style sheet of the web pages. It repeats the app's colors, type scale and radii. */
export const STYLE_SHEET = `
:root {
  color-scheme: light dark;
  --page: #f4f4f5; --surface: #fff; --border: #e4e4e7;
  --text: #18181b; --secondary-text: #62626b; --accent: #0063f8; --accent-text: #0054d6;
  --gradient-start: #2773ee21;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0b; --surface: #161618; --border: #2e2e33;
    --text: #fafafa; --secondary-text: #a1a1aa; --accent-text: #8fb4ff;
    --gradient-start: #2773ee29;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: radial-gradient(140% 440px at 0 0, var(--gradient-start), #2773ee0d 45%, #2773ee00)
    no-repeat var(--page);
  color: var(--text);
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere;
}
main, footer { width: 100%; max-width: 72rem; margin-inline: auto; padding-inline: 1rem; }
main { flex: 1; padding-block: 2.5rem; }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.0625rem; line-height: 1.35; letter-spacing: -0.01em; }
a { color: var(--accent-text); text-underline-offset: 0.2em; }
:focus-visible { outline: 3px solid var(--accent-text); outline-offset: 2px; }
.secondary { color: var(--secondary-text); }

footer { display: flex; flex-wrap: wrap; gap: 0 1rem; padding-bottom: 1.5rem; }
footer > * { display: flex; align-items: center; gap: 0.5rem; min-height: 44px; font-size: 0.875rem; }
footer p { margin-right: auto; font-weight: 700; }

.portfolio { display: grid; gap: 2rem; align-content: start; align-items: start; }
/* Clips stacked combining marks, which would otherwise paint over other content. */
.profile, .answer header { overflow: clip; }
.identity { display: flex; align-items: center; gap: 1rem; }
.avatar {
  display: grid; flex: none; place-items: center; width: 4rem; height: 4rem;
  border-radius: 25%; background: var(--accent); color: #fff;
  font-size: 1.5rem; font-weight: 700; white-space: nowrap;
}
.role { margin-top: 0.125rem; color: var(--accent-text); font-size: 1.125rem; font-weight: 600; }
.title { margin-top: 1.5rem; font-size: 1.0625rem; font-weight: 700; }
.intro { margin-top: 0.5rem; line-height: 1.6; }

.answers {
  display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 17rem), 1fr));
  gap: 1rem; padding: 0; list-style: none;
}
.card { border: 1px solid var(--border); border-radius: 1rem; background: var(--surface); }
.answer { display: grid; grid-row: span 2; grid-template-rows: subgrid; gap: 0; padding: 0.375rem; }
.answer header { padding: 0.625rem 0.625rem 1rem; }
.caption {
  display: flex; justify-content: space-between; margin-bottom: 0.375rem;
  font-size: 0.875rem; font-variant-numeric: tabular-nums;
}
video {
  width: 100%; aspect-ratio: 3 / 4; border-radius: 0.625rem; background: var(--border);
  object-fit: cover; object-position: 50% 35%;
}
video:fullscreen { object-fit: contain; object-position: center; background: #000; }
.empty { padding: 3rem 1.5rem; text-align: center; }

.notice { display: grid; place-content: center; gap: 0.75rem; max-width: 34rem; text-align: center; }
.notice > * { text-wrap: balance; }

.document { display: grid; gap: 0.75rem; align-content: start; max-width: 46rem; }
.document + footer { max-width: 46rem; }
.document > p { margin-bottom: 0.75rem; font-size: 1.125rem; }
.document section { display: grid; gap: 0.5rem; padding: 1.25rem; }
.document ul { display: grid; gap: 0.375rem; padding-inline-start: 1.25rem; }

@media (min-width: 64rem) {
  main, footer { padding-inline: 2rem; }
  main { padding-top: 4.5rem; }
  h1 { font-size: 2.25rem; }
  .portfolio { grid-template-columns: 21rem 1fr; gap: 3.5rem; }
  .portfolio:has(.answer:only-child) { grid-template-columns: 21rem 24rem; justify-content: center; }
  .identity { flex-direction: column; align-items: start; }
}
@media (min-width: 64rem) and (min-height: 48rem) {
  .profile { position: sticky; top: 4.5rem; }
}
`;
