{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "schedule/macros.html" as calendar %}
{% set heading = "Edit " ~ item.title if item else "Add class or appointment" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{% set back_url = "/admin/schedule/%s/items/%s" % (club.id, item.id) if item else "/admin/schedule?club_id=%s" % club.id %}
{{ ui.page_header(heading, club.name, back_url, "Attendees" if item else "Schedule") }}
{% call forms.post(form=form, class="card stack narrow") %}
{{ forms.choices(form, "kind", "Kind", [("class", "Class"), ("appointment", "Appointment")], type="radio") }}
<div class="columns">
  {{ forms.input(form, "title", "Title", maxlength=100, list="titles", autocomplete="off") }}
  {{ forms.input(form, "capacity", "Capacity", type="number", inputmode="numeric") }}
  {{ forms.input(form, "trainer_name", "Trainer", maxlength=100, list="trainers", autocomplete="off") }}
  {{ forms.input(form, "room", "Room", maxlength=100, list="rooms", autocomplete="off") }}
</div>
<div class="columns">
  {% include "schedule/period_fields.html" %}
  {% if not item %}
  {{ forms.input(form, "repeat_until", "Repeat weekly until", type="date", hint="Leave empty for a single date.") }}
  {% endif %}
</div>
{% if later_count %}
{{ forms.choices(form, "scope", "Apply to", [("single", "This date only"), ("following", "This and later dates (%d)" % (later_count + 1))], type="radio", hint="Attendees stay booked. Earlier dates never change.") }}
{% endif %}
<div class="actions">
  <button class="button primary">{{ "Save" if item else "Add to schedule" }}</button>
  <a class="button quiet" href="{{ back_url }}">Cancel</a>
</div>
{% endcall %}
{{ calendar.suggestions("titles", recent_items | map(attribute="title")) }}
{{ calendar.suggestions("trainers", recent_items | map(attribute="trainer_name")) }}
{{ calendar.suggestions("rooms", recent_items | map(attribute="room")) }}
{% endblock %}
