:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #111216);
  --surface: light-dark(#f5f6f8, #1e2027);
  --separator: light-dark(#e5e5e5, #2c2f38);
  --text: light-dark(#17181b, #f4f5fa);
  --secondary: light-dark(#575d73, #a3a9bd);
  --accent: light-dark(#b81f76, #ff86c6);
  --accent-tint: light-dark(#fbe6f3, #3a1a2d);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 26px;
}
h2 {
  font-size: 17px;
}
small {
  display: block;
}
small,
.secondary {
  color: var(--secondary);
}
button,
input,
select,
textarea {
  min-height: 44px;
  min-width: 0;
  padding: 8px 14px;
  border: 1px solid #858da3;
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
.chip {
  display: inline-block;
  width: fit-content;
  margin: 1px 4px 1px 0;
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 12px;
}
.chip.triage {
  background: var(--accent-tint);
  color: var(--accent);
}

.consent {
  display: grid;
  gap: 12px;
  max-width: 400px;
  margin: 32px auto;
}
.scope {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 16px;
  border-radius: 12px;
  background: var(--surface);
  accent-color: var(--accent);
}
.account {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px;
  border-color: var(--separator);
  text-align: left;
  overflow-wrap: anywhere;
}
.avatar {
  flex: none;
  width: 44px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
  line-height: 44px;
  text-align: center;
}

header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  gap: 16px;
  margin-bottom: 20px;
}
main {
  display: grid;
  align-items: start;
  gap: 20px;
}
@media (width >= 1100px) {
  main {
    grid-template-columns: 310px 1fr 280px;
  }
}
aside,
.panel,
.panel label {
  display: grid;
  gap: 10px;
}
.panel {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.panel label {
  gap: 2px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
td {
  padding: 8px 12px 8px 0;
  border-bottom: 1px solid var(--separator);
}
td:last-child {
  white-space: nowrap;
  text-align: right;
}
td button {
  min-height: 32px;
  margin-left: 4px;
  padding: 2px 10px;
  font-size: 13px;
}
output {
  color: var(--accent);
}
