@font-face {
  font-family: 'Cormorant Garamond';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/CormorantGaramond_700Bold.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Montserrat_500Medium.ttf');
}

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Montserrat_700Bold.ttf');
}

:root {
  --serif: 'Cormorant Garamond', Georgia, serif;
  --sans: Montserrat, system-ui, sans-serif;
  --brand: #17356b;
  --brand-dark: #0e2249;
  --highlight: #ffe27a;
  --page: #f5f1e8;
  --card: #ffffff;
  --text: #14284d;
  --muted: #59627c;
  --divider: #dfe3ec;
  --action: #17356b;
  --on-action: #ffffff;
  --notice: #fff2c2;
  --on-notice: #5f4300;
  --container-width: 720px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #101a2e;
    --card: #17233d;
    --text: #ffffff;
    --muted: #aab7d2;
    --divider: #27375a;
    --action: #ffe27a;
    --on-action: #14284d;
    --notice: #38331f;
    --on-notice: #ffe27a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 500 1rem/1.5 var(--sans);
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}

h1,
h2,
.wordmark {
  font-family: var(--serif);
  font-weight: 700;
  line-height: 1.1;
}

h1 {
  margin: 12px 0 0;
  font-size: 2.5rem;
}

a {
  color: inherit;
}

.container {
  max-width: var(--container-width);
  margin: 0 auto;
  padding: 20px;
}

footer {
  font-size: 0.8125rem;
  text-align: center;
}

.masthead {
  border-radius: 0 0 28px 28px;
  background: var(--brand);
  color: #ffffff;
}

.wordmark {
  font-size: 1.75rem;
  text-decoration: none;
}

.card {
  margin-bottom: 12px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 14px rgb(14 34 73 / 7%);
}

.muted {
  color: var(--muted);
}

.section-title {
  margin: 20px 4px 8px;
  color: var(--muted);
  font: 700 0.8125rem var(--sans);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.badge {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--highlight);
  color: var(--brand-dark);
  font-size: 0.875rem;
  font-weight: 700;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 20px;
  background: var(--action);
  color: var(--on-action);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  border-color: var(--divider);
  background: var(--card);
  color: var(--text);
}

.button:hover,
.button:active {
  opacity: 0.85;
}
