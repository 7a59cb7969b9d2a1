{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "audit/components.html" as audit %}
{% block title %}Audit log{% endblock %}
{% block content %}
{% set subject_name = entries[0].subject_name if entries and "subject_id" in form.values else none %}
{{ ui.page_header("Audit log", "Changes to %s." % subject_name if subject_name else "Who changed what, and when. Entries can’t be edited or deleted.") }}
<form class="toolbar" aria-label="Filters">
  {% if "subject_id" in form.values %}
  <input type="hidden" name="subject_id" value="{{ form.values.subject_id }}">
  {% else %}
  {{ forms.select(form, "subject_type", "Area", type_options, blank="Everything") }}
  {% endif %}
  {{ forms.select(form, "actor_id", "Changed by", actor_options, blank="Anyone") }}
  {{ forms.input(form, "start_date", "From (UTC)", type="date") }}
  {{ forms.input(form, "end_date", "To (UTC)", type="date") }}
  <button class="button">Filter</button>
  {% if form.values %}<a class="button quiet" href="/admin/audit">Clear</a>{% endif %}
</form>
{% if entries %}
{{ audit.entry_table(entries) }}
{% elif form.values %}
{{ ui.empty_state("history", "No changes match", "Widen the dates, or clear the filters.") }}
{% else %}
{{ ui.empty_state("history", "No changes yet", "Every change made in this console will be listed here.") }}
{% endif %}
{{ ui.pagination(request, next_cursor) }}
{% endblock %}
