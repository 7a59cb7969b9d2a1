{% extends "public_layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Sign in{% endblock %}
{% block content %}
<div>
  <h1>Admin console</h1>
  <p class="detail">For your franchise’s administrators.</p>
</div>
{% call forms.post(form=form) %}
  {{ forms.input(form, "email", "Email", type="email", autocomplete="username") }}
  {{ forms.input(form, "password", "Password", type="password", autocomplete="current-password") }}
  <button class="button primary">Sign in</button>
{% endcall %}
<a class="button quiet accent" href="/admin/forgot-password">Forgot password?</a>
{% endblock %}
