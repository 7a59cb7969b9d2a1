<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Frontrack</title>
    <link rel="icon" href="/admin/static/logo.svg">
    <link rel="stylesheet" href="/admin/static/console.css">
    <script type="module" src="/admin/static/console.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
