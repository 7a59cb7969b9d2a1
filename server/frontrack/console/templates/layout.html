{% extends "document.html" %}
{% import "components.html" as ui %}
{% block body %}
{% set sections = [
  ("staff", "Staff", "account-check-outline"),
  ("clubs", "Clubs", "map-marker-outline"),
  ("doors", "Doors", "door"),
  ("members", "Members", "account-group-outline"),
  ("imports", "Import", "upload"),
  ("plans", "Plans", "file-document-outline"),
  ("schedule", "Schedule", "calendar-blank-outline"),
  ("bookings", "Bookings", "bookmark-check-outline"),
  ("mail", "Mail", "email-outline"),
  ("audit", "Audit log", "history"),
] %}
<a class="skip-link" href="#content">Skip to content</a>
<div class="shell">
  <header class="sidebar">
    <a class="brand" href="/admin/staff"><img src="/admin/static/logo.svg" alt="" width="32" height="32">Frontrack</a>
    <nav aria-label="Sections">
      {% for path, label, icon_name in sections %}
      <a href="/admin/{{ path }}" {% if request.url.path.split("/")[2] == path %}aria-current="page"{% endif %}>
        {{ ui.icon(icon_name) }}{{ label }}
        {% if path == "staff" and request.state.approval_queue_count %}
        <span class="badge accent">{{ request.state.approval_queue_count }}<span class="visually-hidden"> waiting for approval</span></span>
        {% endif %}
      </a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/admin/sign-out">
      <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
      <span class="detail">{{ request.state.admin_name }}</span>
      <button class="button quiet">{{ ui.icon("logout") }}Sign out</button>
    </form>
  </header>
  <main id="content" class="stack">
    {% if notice %}{{ ui.alert(notice, "success") }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
