:root {
  color-scheme: light dark;
  --page: light-dark(#f4f1ea, #14130f);
  --card: light-dark(#fff, #211f1a);
  --line: light-dark(#e2ddd1, #3a372f);
  --text: light-dark(#23211b, #f2efe7);
  --muted: light-dark(#645f52, #b3ad9d);
  --accent: light-dark(#1a56b0, #86b4ff);
  --tint: light-dark(#e6eefb, #1c3050);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 16px;
  max-width: 26rem;
  margin: 0 auto;
  padding: clamp(24px, 6vh, 72px) 16px 32px;
}
header {
  text-align: center;
}
h1 {
  font:
    600 1.75rem/1.2 Georgia,
    serif;
  margin: 8px 0 4px;
}
p,
small {
  color: var(--muted);
}
button,
input {
  font: inherit;
  color: inherit;
}
button,
summary {
  min-height: 44px;
  border: 0;
  background: none;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.crest {
  width: 48px;
  fill: var(--accent);
}
.crest text {
  fill: var(--page);
  font:
    700 24px Georgia,
    serif;
  text-anchor: middle;
}
.card {
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 14px;
  overflow: hidden;
}
.account {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  text-align: left;
}
.account + .account {
  border-top: 1px solid var(--line);
}
.account:hover,
summary:hover {
  background: var(--page);
}
.account small {
  display: block;
  font-size: 0.875rem;
}
.initials {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
}
summary {
  padding: 12px 16px;
  font-weight: 600;
}
details form {
  display: grid;
  gap: 12px;
  padding: 4px 16px 16px;
}
input {
  width: 100%;
  margin-top: 4px;
  padding: 10px 12px;
  border: 1px solid var(--muted);
  border-radius: 8px;
  background: none;
}
.primary {
  border-radius: 8px;
  background: var(--accent);
  color: var(--card);
  font-weight: 600;
}
.ways-out {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  color: var(--accent);
}
