<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test Bank: confirm your payment</title>
  <link rel="icon" href="data:,">
  <style>
    :root {
      color-scheme: light dark;
      --background: #f3f7f6; --surface: #fff; --border: #d5e2df; --text: #14302b; --secondary: #4e6762;
      --brand: #0b6b5a; --on-brand: #fff; --error: #a03333;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0c1a18; --surface: #152825; --border: #28433e; --text: #eaf5f2; --secondary: #9fb9b3;
        --brand: #6fd6bf; --on-brand: #06231d; --error: #ff9d9d;
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body { background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
    header { display: flex; align-items: center; gap: 10px; padding: 14px 20px; background: var(--surface); border-bottom: 1px solid var(--border); }
    header strong { flex: 1; font-size: 18px; }
    header span, p, dt { color: var(--secondary); }
    header span { font-size: 13px; }
    main { display: grid; gap: 20px; max-width: 420px; margin: auto; padding: 28px 20px; text-align: center; }
    h1 { font-size: 22px; line-height: 1.4; }
    svg { fill: none; stroke: var(--brand); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
    main svg { width: 72px; margin: auto; stroke-width: 1.3; }
    svg.declined { stroke: var(--error); }
    dl { padding: 4px 18px; background: var(--surface); border: 1px solid var(--border); border-radius: 14px; }
    dl div { display: flex; align-items: baseline; justify-content: space-between; padding: 12px 0; }
    dl div + div { border-top: 1px solid var(--border); }
    dd { font-weight: 600; }
    dd.amount { font-size: 22px; font-weight: 700; }
    form { display: grid; gap: 10px; }
    button { min-height: 52px; border: 1px solid var(--brand); border-radius: 12px; background: var(--brand); color: var(--on-brand); font: inherit; font-weight: 700; }
    button[value="fail"] { border-color: var(--border); background: var(--surface); color: var(--error); }
    button:active { opacity: 0.8; }
    small { color: var(--secondary); }
  </style>
</head>
<body>
  <header>
    <svg width="28" viewBox="0 0 24 24" aria-hidden="true"><path d="M3 9l9-5 9 5zM6 12v5M12 12v5M18 12v5M3 20h18"/></svg>
    <strong>Test Bank</strong>
    <span>3-D Secure</span>
  </header>
  <main>
    {{- if eq .Status "requires_challenge"}}
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 2l8 3v6c0 5-3.4 9-8 11-4.6-2-8-6-8-11V5z"/><path d="M9 11h6v4.5H9zM10.2 11V9.5a1.8 1.8 0 013.6 0V11"/></svg>
    <div><h1>Is this you?</h1><p>Check the details before you continue.</p></div>
    {{- else if eq .Status "succeeded"}}
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M8 12l3 3 5-6"/></svg>
    <div><h1>Payment confirmed</h1><p>You can go back to Passfold.</p></div>
    {{- else}}
    <svg class="declined" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M9 9l6 6M15 9l-6 6"/></svg>
    <div><h1>Payment stopped</h1><p>Nothing was taken from your card.</p></div>
    {{- end}}
    <dl>
      <div><dt>Amount</dt><dd class="amount">{{formatMoney .Amount .Currency}}</dd></div>
      <div><dt>Paying</dt><dd>Passfold</dd></div>
      <div><dt>Card</dt><dd>•••• {{.Card.Last4}}</dd></div>
    </dl>
    {{- if eq .Status "requires_challenge"}}
    <form method="post">
      <button name="result" value="approve">Approve</button>
      <button name="result" value="fail">Fail</button>
    </form>
    {{- end}}
    <small>This is a test bank. No real money moves.</small>
  </main>
</body>
</html>
