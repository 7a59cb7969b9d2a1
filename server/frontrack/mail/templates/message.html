{# Mail clients support only tables and inline styles reliably. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; background: #f1f3f6;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 32px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #151a22; word-wrap: break-word;">
          <tr>
            <td style="padding: 20px 28px; border-bottom: 3px solid #ff7a2f; border-radius: 16px 16px 0 0; background: #0d1016; color: #f5f7fa; font-size: 18px; font-weight: 700;">Frontrack</td>
          </tr>
          <tr>
            <td style="padding: 28px 28px 12px; border-radius: 0 0 16px 16px; background: #ffffff;">
              <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px;">{{ content.subject }}</h1>
              {% for paragraph in content.paragraphs %}
              <p style="margin: 0 0 16px;">{{ paragraph }}</p>
              {% endfor %}
              {% if content.button %}
              <p style="margin: 24px 0;">
                <a href="{{ content.button.url }}" style="display: inline-block; padding: 14px 24px; border-radius: 12px; background: #ff7a2f; color: #1b0d04; font-weight: 600; text-decoration: none;">{{ content.button.label }}</a>
              </p>
              <p style="margin: 0 0 16px; color: #566173; font-size: 13px; line-height: 18px;">If the button doesn’t work, copy this address into your browser:<br><span style="word-break: break-all;">{{ content.button.url }}</span></p>
              {% endif %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
