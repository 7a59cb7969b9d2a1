{% extends "public_layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Get a password link{% endblock %}
{% block content %}
<div>
  <h1>Get a password link</h1>
  <p class="detail">We’ll email you a link to set a new password.</p>
</div>
{% call forms.post(form=form) %}
  {{ forms.input(form, "email", "Email", type="email", autocomplete="username") }}
  <button class="button primary">Send link</button>
{% endcall %}
{% endblock %}
