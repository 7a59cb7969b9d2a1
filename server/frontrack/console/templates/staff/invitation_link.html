{% extends "layout.html" %}
{% block title %}Invitation link{% endblock %}
{% block content %}
{{ ui.page_header("Invitation link", "For %s" % user.email, "/admin/staff/%s" % user.id, user.name) }}
<div class="card narrow stack">
  <div class="field">
    <label for="link">Link</label>
    <input id="link" value="{{ url }}" readonly aria-describedby="link-hint">
    <p class="detail" id="link-hint">Whoever opens it sets this account’s password, so send it only to {{ user.name }}. It works once, for 72 hours, and isn’t shown again.</p>
  </div>
  <div class="actions">
    <button class="button primary" type="button" data-copy="{{ url }}">{{ ui.icon("content-copy") }}Copy link</button>
    <a class="button quiet" href="/admin/staff/{{ user.id }}">Done</a>
  </div>
</div>
{% endblock %}
