<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Daytake sign-in code</title>
  </head>
  {# Mail clients drop style sheets, so the layout is a table with inline styles. #}
  <body style="margin: 0; padding: 24px 16px; background: #f2f2f7; font-family: Inter, -apple-system, 'Segoe UI', Roboto, sans-serif; color: #000000">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; background: #ffffff; border-radius: 20px">
      <tr>
        <td style="padding: 32px">
          <p style="margin: 0 0 24px; font-size: 20px; font-weight: 700"><span aria-hidden="true" style="color: #e0321b">●</span> Daytake</p>
          <h1 style="margin: 0 0 8px; font-size: 26px; line-height: 32px">Your sign-in code</h1>
          <p style="margin: 0 0 24px; font-size: 15px; line-height: 22px; color: #6c6c72">Enter it in the app. It works once and expires in {{ lifetime_minutes }} minutes.</p>
          <p style="margin: 0 0 24px; padding: 20px 0; background: #f2f2f7; border-radius: 16px; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
          <p style="margin: 0; font-size: 13px; line-height: 18px; color: #6c6c72">If you didn’t ask for this code, you can ignore this email. Nobody from Daytake will ever ask you for it.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
