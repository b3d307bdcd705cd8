@font-face {
  font-family: Urbanist;
  font-weight: 500;
  src: url("fonts/500Medium/Urbanist_500Medium.ttf");
}

@font-face {
  font-family: Urbanist;
  font-weight: 700;
  src: url("fonts/700Bold/Urbanist_700Bold.ttf");
}

/* The app's dark palette. */
:root {
  color-scheme: dark;
  --card: rgb(3 16 48 / 46%);
  --glass: rgb(255 255 255 / 10%);
  --line: rgb(255 255 255 / 14%);
  --track: rgb(255 255 255 / 30%);
  --sheet: #0a2a63;
  --muted: #d6e5f7;
  --accent: #8fd3ff;
  --on-accent: #06224d;
  --good: #5be39b;
  --busy: #ffc85c;
  --bad: #ffa39b;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 1320px;
  min-height: 100vh;
  margin: auto;
  padding: 20px;
  background: linear-gradient(135deg, #08235c, #0c5597) fixed #0a3c7a;
  color: white;
  font:
    500 16px/1.35 Urbanist,
    sans-serif;
}

h1 {
  font-size: 24px;
}

h2 {
  font-size: 20px;
}

h3 {
  margin: 16px 0 4px;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.title p,
.row p,
.note {
  color: var(--muted);
  font-size: 14px;
  font-weight: 500;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 14px 18px 14px 30px;
  border: 1px solid var(--line);
  border-radius: 40px;
  background: var(--glass);
}

.title {
  flex: 1 1 280px;
}

#notice {
  margin-top: 16px;
  padding: 14px 30px;
  border-radius: 25px;
  background: var(--card);
  color: var(--busy);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 20px;
  margin-top: 20px;
}

main[inert] {
  opacity: 0.4;
}

.card {
  --lamp: var(--busy);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 18px 20px 6px;
  border-radius: 25px;
  background: var(--card);
}

.card[data-power="on"] {
  --lamp: var(--good);
}

.card[data-power="eco"] {
  --lamp: var(--bad);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.status {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 14px;
  border-radius: 20px;
  background: var(--card);
  font-size: 14px;
  font-weight: 700;
}

.status::before {
  content: "";
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--lamp);
}

pre {
  overflow-x: auto;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--card);
  color: var(--muted);
  font-size: 13px;
}
