:root {
  color-scheme: light dark;
  --background: #f0f4ff;
  --card: #ffffff;
  --text: #1e293b;
  --secondary-text: #5b6b82;
  --primary: #312e81;
  --accent-text: #6d28d9;
  --accent-tint: #ede9fe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0f1f;
    --card: #1a1c33;
    --text: #f1f5f9;
    --secondary-text: #a5b0c5;
    --primary: #6d28d9;
    --accent-text: #c4b5fd;
    --accent-tint: #2e2860;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

.column {
  max-width: 28rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

header {
  padding-block: 1.75rem 3.75rem;
  background:
    radial-gradient(circle at 92% 5%, #ffffff12 8rem, transparent calc(8rem + 1px)),
    radial-gradient(circle at 0 90%, #7c3aed40 8rem, transparent calc(8rem + 1px)), #1e1b4b;
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 800;
}

/* The negative margin cancels the transparent border of mark.svg. */
.brand img {
  margin: -14px -8px -14px -18px;
}

h1 {
  margin-block: 1.5rem 0.5rem;
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.0625rem;
}
.tagline {
  color: #c7d2fe;
}
.secondary {
  color: var(--secondary-text);
}

main {
  display: grid;
  gap: 0.75rem;
  margin-top: -2rem;
  padding-bottom: 2rem;
}

.card {
  display: grid;
  gap: 0.625rem;
  padding: 1.25rem;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 10px #1e1b4b14;
  text-align: center;
}

.code {
  margin-bottom: 0.375rem;
  font-size: min(2.625rem, 10vw);
  font-weight: 800;
  letter-spacing: 0.16em;
  line-height: 1.2;
  text-indent: 0.16em;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 0.5rem;
  border: 0;
  border-radius: 14px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--primary);
  color: #ffffff;
}
.button:active {
  opacity: 0.75;
}

.stores {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 0.625rem;
  margin-top: 0.375rem;
}
