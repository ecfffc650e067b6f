@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('fonts/Fraunces_600SemiBold.ttf');
}

/* The values are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f7f3e8, #141813);
  --surface: light-dark(#fffdf7, #1f251d);
  --border: light-dark(#e2dcca, #343d31);
  --text: light-dark(#22271d, #f1f2e9);
  --text-muted: light-dark(#5c6354, #aeb6a4);
  --primary: light-dark(#35592e, #a6cb86);
  --primary-tint: light-dark(#e7edd8, #2b3627);
  --warning: light-dark(#855a0a, #e8c26a);
  --warning-tint: light-dark(#faedc9, #3a311a);
  --info: light-dark(#255f82, #93c8e8);
  --info-tint: light-dark(#dfedf5, #1d313d);
  --danger: light-dark(#b3261e, #ffa79c);
  --page-margin: max(16px, (100% - 1000px) / 2);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 'Noto Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  padding: 24px var(--page-margin) 48px;
}

h1 {
  font:
    600 30px/36px Fraunces,
    serif;
}

h2 {
  font:
    600 21px/28px Fraunces,
    serif;
}

h3,
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 600;
}

strong,
dd {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 16px;
  font-weight: 400;
}

textarea {
  resize: vertical;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

dl > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
  font-size: 14px;
}

dt {
  flex: none;
  color: var(--text-muted);
}
