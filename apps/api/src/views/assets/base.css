@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: optional;
  src: url('fonts/inter-latin-ext-wght-normal.woff2') format('woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: optional;
  src: url('fonts/inter-latin-wght-normal.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122;
}

:root {
  --header: #143a66;
  --primary: #143a66;
  --background: #ffffff;
  --surface: #f4f6fa;
  --border: #dce2eb;
  --text: #0b1626;
  --secondary-text: #566377;
  --link: #1d5aa3;
  --error: #c22b2b;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --header: #0f1d31;
    --primary: #2f6dbf;
    --background: #0b1626;
    --surface: #132238;
    --border: #243650;
    --text: #f4f6fa;
    --secondary-text: #9aa9be;
    --link: #8fb8e8;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}

a:focus-visible {
  outline: 3px solid #f2a33a;
  outline-offset: 2px;
}

ul {
  list-style: none;
}

strong {
  font-weight: 600;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}

h2 {
  margin-bottom: 8px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.container {
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: 16px;
}

.secondary {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.link {
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 500;
}

.user-text {
  white-space: pre-line;
}

.masthead {
  background:
    linear-gradient(#ffffff0d 1px, transparent 1px) 0 0 / 26px 26px,
    linear-gradient(90deg, #ffffff0d 1px, transparent 1px) 0 0 / 26px 26px,
    var(--header);
  color: #ffffff;
}

.masthead-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 64px;
}

.masthead a {
  padding-block: 14px;
  font-size: 0.875rem;
  font-weight: 600;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 600;
}

.footer {
  margin-top: auto;
  padding-block: 40px 24px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  text-align: center;
}

.footer a {
  display: inline-block;
  padding: 16px 12px;
  color: var(--link);
  text-decoration: underline;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
}

.button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  color: var(--link);
  font-weight: 600;
}

.button:hover {
  border-color: var(--link);
}

.button-primary {
  flex-basis: 100%;
  border-color: var(--primary);
  background: var(--primary);
  color: #ffffff;
}

.panel {
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.panel > li {
  padding-block: 12px;
}

.panel > li + li {
  border-top: 1px solid var(--border);
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  color: #ffffff;
  font-size: 20px;
  font-weight: 600;
  object-fit: cover;
}
