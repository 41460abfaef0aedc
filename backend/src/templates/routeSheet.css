@page {
  margin: 12mm;
}

:root {
  color-scheme: light;
  --text: #14284d;
  --muted: #59627c;
  --divider: #dfe3ec;
  --tint: #f5f1e8;
}

body {
  max-width: 780px;
  margin: 0 auto;
  background: #ffffff;
  color: var(--text);
  font:
    500 13px/1.45 Montserrat,
    system-ui,
    sans-serif;
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

p,
figure {
  margin: 0;
}

header {
  display: flex;
  justify-content: space-between;
  gap: 20px;
  padding-bottom: 14px;
  border-bottom: 3px solid var(--text);
}

header p {
  margin-top: 4px;
  font-size: 14px;
}

h1,
caption {
  font:
    700 36px/1.1 'Cormorant Garamond',
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
  text-align: left;
}

h1 {
  margin: 4px 0 8px;
}

caption {
  padding: 20px 0 4px;
  font-size: 24px;
}

.overline,
th {
  color: var(--muted);
  font-size: 10px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.version {
  display: inline-block;
  margin-left: 4px;
  padding: 1px 10px;
  border-radius: 999px;
  background: #ffe27a;
  font-size: 12px;
  font-weight: 700;
}

.code {
  flex: 0 0 92px;
  color: var(--muted);
  font-size: 10px;
  line-height: 1.3;
  text-align: center;
}

.code svg {
  display: block;
  margin-bottom: 10px;
}

.notes {
  margin-top: 14px;
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--tint);
  white-space: pre-line;
}

.overview {
  display: grid;
  grid-template-columns: 1fr 230px;
  align-items: start;
  gap: 0 20px;
}

.cover svg {
  display: block;
  width: 100%;
  height: auto;
  margin-top: 24px;
  border-radius: 14px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

tr {
  break-inside: avoid;
}

th,
td {
  padding: 6px;
  border-bottom: 1px solid var(--divider);
  text-align: left;
}

small {
  display: block;
  color: var(--muted);
}

.figure {
  width: 1%;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.symbol {
  width: 1%;
  text-align: center;
  white-space: nowrap;
}

.pin {
  display: inline-block;
  min-width: 22px;
  border-radius: 999px;
  background: var(--text);
  color: #ffffff;
  font-size: 11px;
  font-weight: 700;
  line-height: 22px;
}

.arrow {
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.5;
  vertical-align: middle;
}

.stop {
  background: var(--tint);
}

.caution {
  color: #5f4300;
}

footer {
  margin-top: 14px;
  color: var(--muted);
  font-size: 10px;
  text-align: center;
}

@media screen {
  body {
    padding: 20px;
  }
}

@media screen and (max-width: 600px) {
  .overview {
    grid-template-columns: 1fr;
  }
}
