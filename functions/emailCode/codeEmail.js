const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Returns the `{ subject, text, html }` of the email that carries `code`. */
export function createCodeEmail(code, lifetimeMinutes) {
  const subject = `${code} is your Nextmost sign-in code`;
  const instruction = 'Enter this code in Nextmost to sign in:';
  const validity = `It works once, for ${lifetimeMinutes} minutes. Don’t share it with anyone.`;
  const reassurance = 'If you didn’t ask for a code, you can ignore this email.';
  const signature = 'Nextmost · Small lists. Always know what’s next.';

  const text = [instruction, code, validity, reassurance, signature].join('\n\n');

  // Mail clients drop style sheets and flex layout, hence the table and the inline styles.
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #F5F7F3;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; font: 17px/24px ${FONT_FAMILY}; color: #1B2420;">
      <tr>
        <td style="padding: 28px; border-radius: 18px; background: #FFFFFF;">
          <h1 style="margin: 0 0 20px; font-size: 24px; color: #336B4A;">Nextmost</h1>
          <p style="margin: 0 0 16px;">${instruction}</p>
          <p style="margin: 0 0 16px; padding: 20px 0; border-radius: 14px; background: #E0F1E4;
            font-size: 30px; font-weight: 600; letter-spacing: 4px; text-align: center;">${code}</p>
          <p style="margin: 0 0 16px;">${validity}</p>
          <p style="margin: 0; font-size: 14px; color: #606C65;">${reassurance}</p>
        </td>
      </tr>
      <tr>
        <td align="center" style="padding: 16px; font-size: 14px; color: #606C65;">${signature}</td>
      </tr>
    </table>
  </body>
</html>`;

  return { subject, text, html };
}
