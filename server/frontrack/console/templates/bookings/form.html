{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "schedule/macros.html" as calendar %}
{% block title %}New booking{% endblock %}
{% block content %}
{% set back_url = "/admin/bookings?club_id=%s" % club.id %}
{{ ui.page_header("New booking", club.name, back_url, "Bookings") }}
{% call forms.post(form=form, class="card stack narrow") %}
<div class="section-header">
  {{ ui.person(member.full_name, "#" ~ member.member_number ~ " · " ~ home_club_name) }}
  <div class="actions">
    {{ calendar.status_flag(member) }}
    <a class="button" href="/admin/bookings/{{ club.id }}/new?{{ request.url.query }}">Change member</a>
  </div>
</div>
{{ forms.choices(form, "category", "Category", [("service", "Service"), ("facility", "Facility")], type="radio") }}
{{ forms.input(form, "resource_name", "What is booked", maxlength=100, list="resources", autocomplete="off", hint="Such as “Squash court 1” or “Massage with Lena”. Each name takes one booking at a time.") }}
<div class="columns">
  {% include "schedule/period_fields.html" %}
</div>
<div class="actions">
  <button class="button primary">Book</button>
  <a class="button quiet" href="{{ back_url }}">Cancel</a>
</div>
{% endcall %}
{{ calendar.suggestions("resources", resource_names) }}
{% endblock %}
