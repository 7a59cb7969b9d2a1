{% extends "document.html" %}
{% block body %}
<main class="public-page stack">
  <img src="/admin/static/logo.svg" alt="Frontrack" width="64" height="64">
  {% block content %}{% endblock %}
</main>
{% endblock %}
