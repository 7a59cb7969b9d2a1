{% extends "public_layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Set your password{% endblock %}
{% block content %}
<div>
  <h1>Set your password</h1>
  <p class="detail">For {{ user.email }}.{% if user.password_hash %} This signs you out on every device.{% endif %}</p>
</div>
{% call forms.post("/admin/set-password", form) %}
  <input type="hidden" name="token" value="{{ token }}">
  {# Tells password managers which account the password belongs to. #}
  <input type="email" autocomplete="username" value="{{ user.email }}" hidden>
  {{ forms.input(form, "password", "New password", type="password", hint="10 to 128 characters. A few unrelated words work well.", autocomplete="new-password") }}
  {{ forms.input(form, "confirmation", "Repeat password", type="password", autocomplete="new-password") }}
  <button class="button primary">Set password</button>
{% endcall %}
{% endblock %}
