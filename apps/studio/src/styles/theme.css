/* The values of docs/look.md. */

@font-face {
  font-family: Literata;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
}

@font-face {
  font-family: Literata;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fdfbf6, #181b22);
  --surface: light-dark(#f2efe6, #242934);
  --text: light-dark(#1e2433, #efebe1);
  --muted: light-dark(#5a6173, #a6adbd);
  --rule: light-dark(#d3deec, #303849);
  --border: light-dark(#8590a5, #6c768c);
  --margin: light-dark(#e9a59c, #74423f);
  --accent: light-dark(#22449c, #9db8fa);
  --accent-surface: light-dark(#e7edfa, #222d49);
  --error: light-dark(#b3261e, #ff9d92);
  --error-surface: light-dark(#fbeae7, #3a2323);
  --success: light-dark(#1c6b43, #7ed3a2);
  --success-surface: light-dark(#e4f2e8, #1b3228);
  --highlight: light-dark(#fceba4, #50461c);
  --sky: light-dark(#aec8f0, #3f5c96);
  --apricot: light-dark(#f4be85, #75553c);
  --lilac: light-dark(#c7b3e4, #675293);
  --sand: light-dark(#f5de94, #50461c);
  --serif: Literata, Georgia, serif;
  --radius: 6px;
  --target-size: 44px;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

ul {
  list-style: none;
}

h1 {
  font: 600 2.125em/1.25 var(--serif);
}

h2 {
  font: 600 1.375em/1.35 var(--serif);
}

h3 {
  font-size: 1.125em;
  font-weight: 600;
}

main [lang='es'] {
  font-family: var(--serif);
}

mark {
  padding: 0 0.25em;
  background: var(--highlight);
  color: inherit;
  font-weight: 600;
}

.muted,
.caption {
  color: var(--muted);
}

.caption {
  font-size: 0.875em;
  font-weight: 400;
}

.prose {
  white-space: pre-wrap;
}

.code {
  color: var(--accent);
  font-family: var(--serif);
  font-weight: 600;
  letter-spacing: 0.12em;
}

.code.large {
  font-size: clamp(2.5rem, 9vw, 12rem);
  line-height: 1.1;
}
