@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin-ext.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC;
}

:root {
  color-scheme: dark;
  --background: #0d1016;
  --surface: #151a22;
  --raised: #1d2430;
  --border: #262e3b;
  --text: #f5f7fa;
  --text-secondary: #aab3c2;
  --text-tertiary: #8792a3;
  --accent: #ff7a2f;
  --accent-light: #ff9a52;
  --on-accent: #1b0d04;
  --danger: #ff7070;
}

/* Base */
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
    15px/20px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.5px;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 17px;
  line-height: 22px;
  font-weight: 600;
}
h3,
strong {
  font-size: 15px;
  font-weight: 600;
}
a {
  color: var(--accent-light);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
time,
.number {
  font-variant-numeric: tabular-nums;
}
.detail {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}
.secondary {
  color: var(--text-secondary);
}
.wrap-anywhere {
  overflow-wrap: anywhere;
}
.icon {
  width: 20px;
  height: 20px;
  flex: none;
  fill: currentcolor;
  vertical-align: middle;
}
.visually-hidden,
.toolbar.compact label,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link {
  position: absolute;
  z-index: 2;
  padding: 12px;
  background: var(--raised);
}

/* Tones */
.accent {
  --tone: var(--accent-light);
}
.success {
  --tone: #3ddc84;
}
.warning {
  --tone: #f5c443;
}
.danger {
  --tone: var(--danger);
}
.info {
  --tone: #6cb0ff;
}
.violet {
  --tone: #bd9cff;
}
.neutral {
  --tone: var(--text-secondary);
}
.badge,
.alert,
.tinted {
  color: var(--tone);
  background: color-mix(in srgb, var(--tone) 13%, transparent);
  border: 1px solid color-mix(in srgb, var(--tone) 26%, transparent);
}
.badge {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 99px;
  font-size: 12px;
  line-height: 16px;
  font-weight: 600;
  white-space: nowrap;
}
.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

/* Layout */
.shell {
  display: grid;
  grid-template-columns: 228px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main {
  width: 100%;
  max-width: 1200px;
  padding: 28px 32px 48px;
  align-content: start;
}
.public-page {
  max-width: 420px;
  margin: 12vh auto 48px;
  padding: 0 24px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 16px;
  align-items: start;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.page-header,
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-header {
  margin-bottom: 4px;
}
main:has(> .narrow) > :is(.page-header, .alert) {
  max-width: 720px;
}
.page-header .detail {
  margin-top: 2px;
  overflow-wrap: anywhere;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 32px;
  margin-left: -6px;
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.toolbar .field {
  flex: 1 1 160px;
}
.toolbar.compact .field:has([type='search']) {
  flex: 3 1 240px;
}
/* Two cards: the first is a side panel on a wide screen, and comes first on a narrow one. */
.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.with-aside > :first-child .button {
  flex: 1;
}
@media (width >= 1100px) {
  .with-aside {
    grid-template-columns: 300px minmax(0, 1fr);
  }
}

/* Sidebar */
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  background: var(--surface);
  border-right: 1px solid var(--border);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 10px;
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
  text-decoration: none;
}
.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:focus-visible,
.row-link:focus-visible::after {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.sidebar nav a:hover {
  background: var(--raised);
}
.sidebar nav a[aria-current] {
  color: var(--accent-light);
  background: color-mix(in srgb, var(--accent) 13%, transparent);
}
.sidebar .badge {
  margin-left: auto;
}
.account {
  display: grid;
  justify-items: start;
  margin-top: auto;
}
.account .detail {
  padding: 0 16px;
  overflow-wrap: anywhere;
}

/* Buttons and chips */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--raised);
  color: var(--text);
  font:
    600 14px/20px Inter,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.15);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.button.primary {
  border: 0;
  background: linear-gradient(90deg, var(--accent), var(--accent-light));
  color: var(--on-accent);
}
.button.danger {
  color: var(--danger);
}
.button.quiet {
  border: 0;
  background: none;
  color: var(--tone, var(--text-secondary));
}
.public-page .button {
  min-height: 52px;
  border-radius: 16px;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips a {
  display: flex;
  align-items: center;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}
.chips a[aria-current] {
  border-color: color-mix(in srgb, var(--accent) 50%, transparent);
  background: color-mix(in srgb, var(--accent) 13%, transparent);
  color: var(--accent-light);
}

/* Cards, lists and tables */
.card,
.list,
.table {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.card {
  padding: 20px;
}
.narrow {
  max-width: 720px;
}
.list {
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.list > li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 11px 14px;
}
.list > li + li,
tbody tr {
  border-top: 1px solid var(--border);
}
.table {
  overflow: hidden;
}
.table > .section-header {
  padding: 12px 14px;
  background: color-mix(in srgb, var(--raised) 50%, transparent);
}
.table > .section-header + table {
  border-top: 1px solid var(--border);
  table-layout: fixed;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  padding: 11px 14px;
  color: var(--text-tertiary);
  font-size: 12px;
  font-weight: 400;
  text-align: left;
}
td {
  padding: 11px 14px;
}
tbody tr {
  position: relative;
}
tbody tr:has(.row-link):hover,
.list > li:has(.row-link):hover {
  background: var(--raised);
}
.row-link {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.row-link:focus-visible {
  outline: 0;
}
.row-link::after {
  position: absolute;
  inset: 0;
  border-radius: 19px;
  content: '';
}
.chevron {
  width: 48px;
  color: var(--text-tertiary);
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 13px;
  font-weight: 700;
}
.color-0 {
  background: #3c5a99;
}
.color-1 {
  background: #2b7566;
}
.color-2 {
  background: #9c4f3a;
}
.color-3 {
  background: #7a4a9e;
}
.color-4 {
  background: #5d6b2d;
}
.color-5 {
  background: #8a3b63;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  text-align: center;
}
.empty-state > .icon {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 20px;
  background: var(--raised);
  color: var(--text-secondary);
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.figures strong {
  display: block;
  font-size: 28px;
  line-height: 34px;
  font-variant-numeric: tabular-nums;
}
.facts {
  display: grid;
  gap: 12px;
}
.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.facts dt {
  color: var(--text-secondary);
}
.audit td {
  vertical-align: baseline;
  overflow-wrap: anywhere;
}
.audit table {
  table-layout: fixed;
}
.audit th:not(:nth-child(2)) {
  width: 18%;
}
.audit a {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.audit a:hover {
  text-decoration: underline;
}
.audit ins {
  color: var(--text);
  text-decoration: none;
}
progress {
  width: 100%;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 99px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

/* Week view: one section for each day, holding tinted links */
.week {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(124px, 1fr));
  gap: 8px;
}
.week > section {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.week h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
}
.week .tinted {
  padding: 8px 10px;
  border-radius: 12px;
  font-size: 13px;
  line-height: 18px;
  text-decoration: none;
}
.week .tinted strong {
  display: block;
  color: var(--text);
  font-size: 13px;
}

/* Forms */
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label:not(.choice),
legend {
  padding: 0;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}
legend {
  margin-bottom: 6px;
}
input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
select {
  padding-right: 40px;
  background: var(--surface) url('chevron-down.svg') no-repeat right 12px center / 20px;
  text-overflow: ellipsis;
  appearance: none;
}
.public-page .field input {
  min-height: 52px;
  border-radius: 16px;
}
:is(input:not([type='checkbox'], [type='radio']), select, textarea):focus-visible {
  outline-offset: -1px;
}
.card :is(input, select, textarea) {
  background-color: var(--background);
}
:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
::placeholder {
  color: var(--text-tertiary);
}
::file-selector-button {
  margin: -5px 12px -5px -8px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  font-weight: 600;
}
.field-error {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(210px, 100%), 1fr));
  column-gap: 16px;
}
.choice-groups {
  columns: 2 220px;
}
.choice-groups > * {
  padding-bottom: 12px;
  break-inside: avoid;
}
.choice-groups .choices {
  grid-template-columns: minmax(0, 1fr);
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
  overflow-wrap: anywhere;
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

/* Phone width: the sidebar becomes a header, and a table row a card labelled by data-label */
@media (width < 820px) {
  .shell {
    grid-template-columns: minmax(0, 1fr);
    grid-template-rows: auto 1fr;
  }
  .shell > main {
    padding: 20px 16px 40px;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 4px;
    height: auto;
    padding: 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar nav {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    overflow-x: auto;
  }
  .account .detail,
  thead,
  .chevron {
    display: none;
  }
  .card {
    padding: 16px;
  }
  .page-header > .actions,
  .page-header > .actions > :not(.badge),
  .toolbar > .actions,
  .toolbar .button {
    flex-grow: 1;
  }
  .page-header > :first-child {
    flex-grow: 100;
  }
  .toolbar .field {
    flex-basis: 136px;
  }
  .toolbar .field:has([type='search']) {
    flex-basis: 240px;
  }
  .toolbar .field:has([type='date']) {
    flex-basis: 170px;
  }
  .sidebar nav a {
    gap: 6px;
    padding: 0 10px;
  }
  .chips {
    gap: 6px;
  }
  .chips a {
    padding: 0 12px;
  }
  .back-link {
    margin-top: -12px;
  }
  .back-link,
  .chips a {
    min-height: 44px;
  }
  input:not([type='checkbox'], [type='radio']),
  select,
  textarea {
    font-size: 16px;
  }
  tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    padding: 12px 14px;
  }
  tbody tr:first-child {
    border-top: 0;
  }
  td {
    padding: 0;
    overflow-wrap: anywhere;
  }
  td[data-label] {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16px;
    text-align: right;
  }
  td[data-label]::before {
    flex: none;
    color: var(--text-tertiary);
    font-size: 13px;
    content: attr(data-label);
  }
  .week {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
  }
}
