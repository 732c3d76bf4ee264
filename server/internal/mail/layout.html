<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f4f7fb">
    <table
      role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #1e293b; font-family: 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 24px 28px; border-radius: 24px 24px 0 0; background: #173b6c; color: #ffffff; font-size: 22px; font-weight: 800">
          Pass<span style="color: #ffa64d">fold</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 24px 24px; background: #ffffff">
          {{with .BusinessName}}
          <p style="margin: 0 0 8px; color: #a34e00; font-size: 12px; font-weight: 700; letter-spacing: 1.8px; text-transform: uppercase">{{.}}</p>
          {{end}}
          <h1 style="margin: 0; font-size: 24px; line-height: 30px; font-weight: 800">{{or .Heading .Subject}}</h1>
          {{range .ListParagraphs}}
          <p style="margin: 14px 0 0; font-size: 16px; line-height: 24px">{{.}}</p>
          {{end}}
          {{with .Code}}
          <p style="margin: 22px 0 0; padding: 18px; border-radius: 18px; background: #eaf1fb; color: #173b6c; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center">{{.}}</p>
          {{end}}
          {{if .ActionURL}}
          <a
            href="{{.ActionURL}}"
            style="display: block; margin-top: 24px; padding: 16px; border-radius: 18px; background: #f28c28; color: #10284a; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none"
          >{{.ActionLabel}}</a>
          {{end}}
        </td>
      </tr>
      {{with .Footer}}
      <tr>
        <td style="padding: 18px 28px; color: #5a6a80; font-size: 13px; line-height: 19px; text-align: center">{{.}}</td>
      </tr>
      {{end}}
    </table>
  </body>
</html>
