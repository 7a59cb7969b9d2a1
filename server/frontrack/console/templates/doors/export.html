{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Export events{% endblock %}
{% block content %}
{{ ui.page_header("Export events", "Entries, denials, unlocks and mode changes, as a spreadsheet. Exports are recorded in the audit log.", "/admin/doors", "Doors") }}
{% if scope_options %}
{% call forms.post(form=form, class="card narrow stack") %}
  {{ forms.select(form, "scope_id", "Doors", scope_options, blank="Choose a club or a door") }}
  <div class="columns">
    {{ forms.input(form, "first_date", "First day", type="date", hint="Days and times are the club’s own.") }}
    {{ forms.input(form, "last_date", "Last day", type="date") }}
  </div>
  <div class="actions">
    <button class="button primary">{{ ui.icon("download") }}Download CSV</button>
  </div>
{% endcall %}
{% else %}
{{ ui.empty_state("door", "No events yet", "Events are recorded once a club has doors.") }}
{% endif %}
{% endblock %}
