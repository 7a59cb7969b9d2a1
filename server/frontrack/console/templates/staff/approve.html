{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "staff/components.html" as staff with context %}
{% block title %}Review request{% endblock %}
{% block content %}
{{ ui.page_header("Review request", "Anyone can ask for access and type any name. Approve only an email address that you recognize.", "/admin/staff", "Staff") }}
<div class="card narrow section-header">
  {{ ui.person(user.name, "%s · email verified" % user.email) }}
  {{ staff.reject_button(user) if user.active else staff.status_badge("rejected") }}
</div>
{% call forms.post(form=form, class="card narrow stack") %}
  {{ forms.input(form, "name", "Name", autocomplete="off") }}
  {{ staff.access_fields() }}
  <div class="actions">
    <button class="button primary">Approve</button>
    <a class="button quiet" href="/admin/staff">Cancel</a>
  </div>
{% endcall %}
{% endblock %}
