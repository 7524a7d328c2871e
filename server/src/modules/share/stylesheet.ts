/** The custom properties are the tokens of the app's dark theme. */
export const STYLESHEET = `
:root {
  --background: #121212; --surface-raised: #2A2A2A; --text-primary: #FFFFFF;
  --text-secondary: #9E9E9E; --accent: #705CE8; --accent-text: #9C8DFF;
  color-scheme: dark;
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; min-height: 100svh;
  background: var(--background); color: var(--text-primary);
  font: 1rem/1.5 system-ui, Roboto, sans-serif; overflow-wrap: anywhere;
}
header {
  position: absolute; top: 16px; left: 16px; z-index: 1;
  display: flex; align-items: center; gap: 8px; padding: 6px 12px 6px 6px;
  border-radius: 12px; background: #121212B8; font-weight: 700;
}
footer { padding: 24px 16px; color: var(--text-secondary); font-size: 0.75rem; text-align: center; }
main { flex: 1; }
h1 { font-size: 1.75rem; line-height: 1.25; text-wrap: balance; }
p:empty, ul:empty { display: none; }

.backdrop { display: none; }
.poster {
  display: block; width: 100%; height: 58svh; object-fit: cover; background: var(--surface-raised);
  mask-image: linear-gradient(#000 60%, transparent 96%);
}
.details { position: relative; display: grid; gap: 4px; margin-top: -28px; padding: 0 16px; }
.owner { color: var(--accent-text); font-size: 0.875rem; font-weight: 600; }
.description { color: var(--text-secondary); font-size: 0.875rem; white-space: pre-line; }
.tags { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; list-style: none; }
.tags li { padding: 6px 12px; border-radius: 20px; background: var(--surface-raised); font-size: 0.875rem; }
.tags li::first-letter { text-transform: uppercase; }
.button {
  margin: 12px 0; padding: 12px 32px; border-radius: 8px; background: var(--accent);
  color: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button:hover, .button:active { filter: brightness(0.9); }

.not-found {
  display: grid; place-content: center; justify-items: center; gap: 8px;
  padding: 72px 16px 0; text-align: center;
}
.not-found h1 { margin-top: 16px; font-size: 1.25rem; }

@media (min-width: 640px) {
  .backdrop {
    display: block; position: fixed; z-index: -1; width: 100%; height: 100%;
    object-fit: cover; opacity: 0.12; filter: blur(64px) saturate(2);
  }
  .content { display: flex; align-items: center; justify-content: center; gap: 32px; padding: 72px 24px 0; }
  .poster {
    width: min(34vw, 40svh, 360px); height: auto; aspect-ratio: 9 / 16;
    border-radius: 20px; box-shadow: 0 24px 64px #00000080; mask-image: none;
  }
  .details { width: 440px; margin-top: 0; }
}
`;
