{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "schedule/macros.html" as calendar %}
{% block title %}Schedule{% endblock %}
{% block content %}
{% set dates = items_by_date | list %}
{% set club_url = "/admin/schedule/" ~ view.club.id %}
{% call ui.page_header("Schedule", view.club.name ~ " · " ~ dates[0] | date ~ " to " ~ dates[-1] | date ~ " · Times in " ~ view.club.city) %}
<a class="button primary" href="{{ club_url }}/new?date={{ view.selected_date }}">{{ ui.icon("plus") }}Add class or appointment</a>
{% endcall %}
{{ calendar.calendar_toolbar(view, clubs, step, "week") }}
{% if items_by_date.values() | select | list %}
<div class="actions">{{ ui.badge("Class", "violet") }}{{ ui.badge("Appointment", "info") }}</div>
<div class="week">
  {% for day, items in items_by_date.items() %}
  <section aria-labelledby="day-{{ day }}">
    <h2 id="day-{{ day }}">{{ day.strftime("%a") }} {{ day.day }} {% if day == view.today %}{{ ui.badge("Today", "accent") }}{% endif %}</h2>
    {% for item in items %}
    <a class="tinted {{ 'violet' if item.kind == 'class' else 'info' }}" href="{{ club_url }}/items/{{ item.id }}">
      <span class="visually-hidden">{{ item.kind | label }} at</span>
      <time>{{ convert_to_local(item.starts_at) | time }}</time>
      <strong>{{ item.title }}</strong>
      <span class="detail">{{ item.trainer_name }}<br>{{ item.booked_count }}/{{ item.capacity }} booked</span>
    </a>
    {% endfor %}
    <a class="button quiet" href="{{ club_url }}/new?date={{ day }}" aria-label="Add on {{ day | date }}">{{ ui.icon("plus") }}Add</a>
  </section>
  {% endfor %}
</div>
{% else %}
{{ ui.empty_state("calendar-blank-outline", "Nothing scheduled this week", "Add a class or an appointment. It can repeat every week.") }}
{% endif %}
{% endblock %}
