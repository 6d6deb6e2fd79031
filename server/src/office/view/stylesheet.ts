/** The app's palette, on the system's own type. */
export const STYLESHEET = `
:root {
  color-scheme: dark;
  --page: #1a1a1a; --card: #2a2a2a; --raised: #333; --line: #444;
  --text: #fff; --secondary: #ccc; --accent: #81b0ff;
  --good: #4caf50; --waiting: #ff9800; --bad: #ff6b6b;
}
* { box-sizing: border-box; }
body { margin: 0; display: grid; grid-template-columns: 260px minmax(0, 1fr); min-height: 100vh;
  background: var(--page); color: var(--text); font: 15px/1.5 system-ui, sans-serif; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
code { font: 14px ui-monospace, monospace; overflow-wrap: anywhere; }
h1 { margin: 0 0 20px; font-size: 24px; overflow-wrap: anywhere; }
h2 { margin: 0 0 12px; font-size: 18px; }

header { display: flex; flex-direction: column; gap: 12px; padding: 20px 12px; background: var(--card); }
header p { order: -2; margin: 0 12px; overflow-wrap: anywhere; }
header small { display: block; color: var(--waiting); }
header form { margin: 0; }
.search { order: -1; display: flex; gap: 8px; }
.search input { flex: 1; min-width: 0; }
.search button { padding: 0 12px; }
.sign-out button { max-width: 100%; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.language { padding: 11px 12px; }
nav a { display: block; padding: 11px 12px; border-radius: 8px; color: var(--secondary); text-decoration: none; }
nav a:hover, nav a[aria-current='true'] { background: var(--line); color: var(--text); }
main { max-width: 1160px; padding: 24px 28px 48px; }
main.narrow { max-width: 440px; }
section { margin-top: 20px; padding: 20px; border-radius: 12px; background: var(--card); }

.tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 12px; }
.tile { padding: 16px; border-radius: 12px; background: var(--card); color: var(--secondary); text-decoration: none; }
.tile strong { display: block; color: var(--text); font-size: 24px; }
.tile.due strong { color: var(--waiting); }
.tile.figures strong { font-size: 17px; overflow-wrap: anywhere; }
a.tile:hover { background: var(--raised); }

.scrolls { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 9px 16px 9px 0; border-bottom: 1px solid var(--line); text-align: left; vertical-align: top; }
th { color: var(--secondary); font-size: 13px; font-weight: 600; white-space: nowrap; }
td { max-width: 420px; overflow-wrap: break-word; }
td code { overflow-wrap: break-word; }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
dl { display: grid; grid-template-columns: max-content minmax(0, 1fr); gap: 6px 24px; margin: 0; }
dt, .hint, .empty, small { color: var(--secondary); }
dd { margin: 0; overflow-wrap: anywhere; }
.hint, .empty { margin: 0 0 12px; }
.pager { display: flex; gap: 24px; margin: 12px 0 0; }
.pager a { padding: 11px 0; }

.amounts dl { grid-template-columns: minmax(0, 1fr) max-content; max-width: 480px; }
.amounts dd { text-align: right; font-variant-numeric: tabular-nums; }
.chart { margin: 0; }
.chart svg { display: block; width: 100%; height: 160px; border-bottom: 1px solid var(--line); fill: var(--accent); }
.chart figcaption { display: flex; justify-content: space-between; }
.qr { width: 240px; margin-bottom: 12px; }

.good { --tone: var(--good); } .waiting { --tone: var(--waiting); } .bad { --tone: var(--bad); }
.badge { color: var(--tone); font-weight: 600; }
.message { margin-bottom: 16px; padding: 12px 16px; border: 1px solid var(--tone); border-radius: 8px; overflow-wrap: anywhere; }
ul { margin: 4px 0 12px; padding-left: 20px; }

form { margin-top: 12px; }
.fields { display: grid; grid-template-columns: repeat(auto-fill, minmax(240px, 1fr)); gap: 12px 16px; margin: 12px 0; }
.filter { display: flex; flex-wrap: wrap; align-items: end; gap: 12px; margin: 0 0 16px; }
.filter .field { flex: 0 1 300px; }
.field label, .field small { display: block; font-size: 13px; }
.field input, .field select { width: 100%; margin: 4px 0 0; }
input, select { height: 44px; padding: 8px 10px;
  border: 1px solid #777; border-radius: 8px; background: var(--page); color: inherit; font: inherit; }
::placeholder { color: #aaa; }
input[type='checkbox'] { width: 24px; height: 24px; margin: 0; }
button { min-height: 44px; padding: 8px 20px; border: 0; border-radius: 12px; background: var(--accent);
  color: var(--page); font: inherit; font-weight: 600; cursor: pointer; }
button.quiet { background: var(--line); color: var(--text); }
button:active { opacity: 0.7; }

@media (max-width: 760px) {
  body { display: block; }
  header { flex-flow: row wrap; align-items: center; gap: 8px 4px; padding: 12px 16px; }
  header p { flex: 1 1 0; margin: 0; font-size: 13px; }
  header .sign-out { max-width: 40%; }
  header .sign-out button, .language { padding-inline: 8px; font-size: 13px; }
  .search, nav { order: 1; width: 100%; }
  nav { order: 2; display: flex; overflow-x: auto; white-space: nowrap; }
  nav a[aria-current='true'] { scroll-initial-target: nearest; }
  main { padding: 20px 16px; }
  section { padding: 16px; }
  dl { grid-template-columns: fit-content(40%) minmax(0, 1fr); column-gap: 16px; }
  .filter .field { flex: 1 1 140px; min-width: 0; }
  /* Each row becomes a block whose cells name themselves. */
  table, tbody { display: block; }
  thead, td:empty { display: none; }
  tr { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 6px 12px; padding: 12px 0; border-bottom: 1px solid var(--line); }
  tr:last-child { border-bottom: 0; }
  td, td.figure { padding: 0; border: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
  td::before { content: attr(data-heading); display: block; color: var(--secondary); font-size: 12px; }
  td input:not([type]) { width: 100%; }
  td a { display: inline-block; margin: -10px 0; padding: 10px 0; }
}
`;
