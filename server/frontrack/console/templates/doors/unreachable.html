{% extends "layout.html" %}
{% block title %}Pick doors{% endblock %}
{% block content %}
{{ ui.page_header("Pick doors", controller.name, "/admin/doors", "Doors") }}
<div class="narrow">
  {% call ui.empty_state("lan-connect", "Couldn’t connect", message) %}
  <div class="actions">
    <a class="button primary" href="/admin/doors/controllers/{{ controller.id }}">Check settings</a>
    <a class="button" href="/admin/doors/controllers/{{ controller.id }}/doors">Try again</a>
  </div>
  {% endcall %}
</div>
{% endblock %}
