{% extends "public_layout.html" %}
{% set heading, explanation = {
  "used": ("This link has already been used", "Sign in with the password that was set. If you’ve forgotten it, ask for a new link."),
  "expired": ("This link has expired", "A reset link works for 1 hour. An invitation or an access request works for 72 hours."),
  "invalid": ("This link no longer works", "It may be incomplete, or the account has changed since it was sent."),
}[refusal] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div>
  <h1>{{ heading }}</h1>
  <p class="detail">{{ explanation }}</p>
</div>
<a class="button primary" href="/admin/forgot-password">Get a new link</a>
{% endblock %}
