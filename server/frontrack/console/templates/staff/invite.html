{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "staff/components.html" as staff with context %}
{% block title %}Invite staff{% endblock %}
{% block content %}
{{ ui.page_header("Invite staff", "They get an email with a link to set their password, and can then sign in.", "/admin/staff", "Staff") }}
{% call forms.post(form=form, class="card narrow stack") %}
  {{ staff.account_fields() }}
  <div class="actions">
    <button class="button primary">Send invitation</button>
    <a class="button quiet" href="/admin/staff">Cancel</a>
  </div>
{% endcall %}
{% endblock %}
