<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Outbox · Frontrack</title>
  <link rel="icon" href="/admin/static/logo.svg">
  <link rel="stylesheet" href="/admin/static/console.css">
  <style>main { max-width: 720px; margin: auto; padding: 32px 16px; } li .button { position: relative; }</style>
</head>
<body>
  <main class="stack">
    <div>
      <h1>Outbox</h1>
      <p class="detail">The development server keeps its mail here until it stops. Nothing is sent.</p>
    </div>
    {% if messages %}
    <ul class="list">
      {% for message in messages %}
      <li>
        <div>
          <a class="row-link" href="/outbox/messages/{{ message.index }}">{{ message.subject }}</a>
          <p class="detail">{{ message.recipient }} · {{ message.sent_at.astimezone().strftime("%H:%M:%S") }}</p>
        </div>
        {% if message.attachment_filename %}
        <a class="button" href="/outbox/messages/{{ message.index }}/attachment">{{ message.attachment_filename }}</a>
        {% endif %}
      </li>
      {% endfor %}
    </ul>
    {% else %}
    <div class="card empty-state">
      <h2>No mail yet</h2>
      <p class="detail">Invite someone in the <a href="/admin">console</a>, or use “Forgot password?” in the app.</p>
    </div>
    {% endif %}
  </main>
</body>
</html>
