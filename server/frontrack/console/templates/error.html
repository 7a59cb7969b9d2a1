{% extends "public_layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div>
  <h1>{{ title }}</h1>
  <p class="detail">{{ explanation }}</p>
</div>
<a class="button" href="/admin/staff">Open the console</a>
{% endblock %}
