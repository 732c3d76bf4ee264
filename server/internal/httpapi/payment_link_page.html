{{define "heading"}}
  {{- if not .}}We can’t find this link
  {{- else if eq .GetStatus "awaiting"}}{{.Booking.GetBooker.GetDisplayName}} saved you a place
  {{- else if eq .GetStatus "paid"}}Your place is paid for
  {{- else if eq .GetStatus "expired"}}This link has run out
  {{- else}}This booking was cancelled
  {{- end}}
{{- end -}}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{{template "heading" .}} · Passfold</title>
    <style>
      :root {
        --background: #f4f7fb; --surface: #fff; --border: #d9e2ec; --brand: #173b6c;
        --text: #1e293b; --text-secondary: #5a6a80; --accent-container: #fff0dd; --on-accent-container: #a34e00;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1626; --surface: #14233a; --border: #263b5a; --brand: #24508c;
          --text: #eef3fb; --text-secondary: #9daec6; --accent-container: #3a2a18; --on-accent-container: #ffb067;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        padding: 28px 20px; background: var(--background); color: var(--text); overflow-wrap: anywhere;
        font: 500 15px/23px 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
      }
      main { display: grid; gap: 20px; max-width: 440px; margin: 0 auto; }
      header { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 800; }
      h1 { font-size: 30px; line-height: 36px; font-weight: 800; }
      h2 { margin: 6px 0; font-size: 22px; line-height: 28px; color: #fff; }
      .note { color: var(--text-secondary); }
      .ticket { overflow: hidden; border-radius: 24px; background: var(--surface); box-shadow: 0 10px 24px #10284a1f; }
      .session { padding: 24px; background: var(--brand); color: #c9d7ec; }
      .overline { font-size: 11px; line-height: 16px; font-weight: 700; letter-spacing: 1.8px; text-transform: uppercase; }
      dl { padding: 8px 12px 12px; }
      dl div { display: flex; justify-content: space-between; gap: 16px; padding: 12px; }
      dt { flex: none; color: var(--text-secondary); }
      dd { font-weight: 700; text-align: right; }
      .total { border-radius: 14px; background: var(--accent-container); }
      .total dt, .total dd { color: var(--on-accent-container); font-size: 17px; font-weight: 800; }
      .button {
        padding: 16px; border-radius: 18px; background: #f28c28; color: #10284a;
        font-size: 16px; font-weight: 700; text-align: center; text-decoration: none;
      }
      .button:active { opacity: 0.85; }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg width="40" height="40" viewBox="0 0 96 96" aria-hidden="true">
          <rect width="96" height="96" rx="24" fill="#10284A" />
          <path d="M32 18h23l15 15v16a5 5 0 0 0 0 10v13a6 6 0 0 1-6 6H32a6 6 0 0 1-6-6V59a5 5 0 0 0 0-10V24a6 6 0 0 1 6-6z" fill="#F28C28" />
          <path d="M55 18l15 15H60a5 5 0 0 1-5-5z" fill="#FFD9AE" />
          <path d="m39 53 7 7 12-14" fill="none" stroke="#10284A" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
        </svg>
        Passfold
      </header>
      <h1>{{template "heading" .}}</h1>
      {{if not .}}
      <p class="note">Check that you copied all of it, or ask the person who booked to share it again.</p>
      {{else}}
      <section class="ticket">
        <div class="session">
          <p class="overline">{{.Business.Name}}</p>
          <h2>{{.Booking.Session.Title}}</h2>
          <p>{{.Business.FormatTime .Booking.StartsAt}} · {{.Booking.Session.ResourceName}}</p>
        </div>
        {{if eq .GetStatus "awaiting"}}
        <dl>
          <div><dt>Pay by</dt><dd>{{.Business.FormatTime .Booking.PaymentDueAt}}</dd></div>
          <div class="total"><dt>Your share</dt><dd>{{.Business.FormatMoney .GetPrice}}</dd></div>
        </dl>
        {{end}}
      </section>
      {{if eq .GetStatus "awaiting"}}
      <p class="note">Sign in as {{maskEmail .Companion.Email}} to pay. Your own member rate, pack or pass will apply.</p>
      {{else if eq .GetStatus "paid"}}
      <p class="note">There is nothing left to pay. Enjoy your visit.</p>
      {{else if eq .GetStatus "expired"}}
      <p class="note">Your place was released, and nothing was charged. You can book in the app if there is still room.</p>
      {{else}}
      <p class="note">There is nothing to pay. You can find another time in the app.</p>
      {{end}}
      <a class="button" href="passfold://pay/{{.Companion.PaymentToken}}">Open in Passfold</a>
      <p class="note">Nothing opens? Install Passfold on your phone, then open this link there.</p>
      {{end}}
    </main>
  </body>
</html>
