/** The colours are those of LOOK.md. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f3f6f7; --surface: #ffffff; --text: #0b2230; --muted: #4c6370;
  --primary: #08638f; --danger: #b3261e; --on-accent: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #07161f; --surface: #102633; --text: #eef6f9; --muted: #9db4c0;
    --primary: #62c6f2; --danger: #ffa69d; --on-accent: #07161f;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 32rem; margin: 0 auto; padding: clamp(1.5rem, 8vh, 5rem) 1rem 2rem;
  background: var(--background); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 0.5rem; margin-bottom: 1rem; color: var(--primary); font-weight: 700; }
main { padding: 1.5rem; border-radius: 1rem; background: var(--surface); }
h1 { margin: 0; font-size: 1.625rem; line-height: 1.2; }
p { margin: 0.75rem 0 0; }
form { margin: 1.5rem 0 1.25rem; }
label { display: block; margin-bottom: 0.375rem; font-weight: 600; }
input, button { width: 100%; min-height: 3.25rem; padding: 0.5rem 0.875rem; border-radius: 0.75rem; font: inherit; }
input { border: 1px solid var(--muted); background: var(--background); color: inherit; }
input[aria-invalid="true"] { border: 2px solid var(--danger); }
#code { font-size: 1.375rem; letter-spacing: 0.2em; }
button { margin-top: 1rem; border: 0; background: var(--primary); color: var(--on-accent); font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
a { display: inline-block; padding: 0.625rem 0; color: var(--primary); font-weight: 600; }
.destructive { background: var(--danger); }
.error { margin-top: 0.375rem; color: var(--danger); }
.note { color: var(--muted); font-size: 0.9375rem; }
`;
