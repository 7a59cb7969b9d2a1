{% extends "public_layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<div>
  <h1>Check your email</h1>
  <p class="detail">If {{ email }} has an account, a link is on its way. It works once, for 1 hour.</p>
</div>
<a class="button" href="/admin/forgot-password">Use another address</a>
{% endblock %}
