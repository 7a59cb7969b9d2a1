{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "schedule/macros.html" as calendar %}
{% block title %}New booking{% endblock %}
{% block content %}
{% set url = "/admin/bookings/%s/new" % club.id %}
{{ ui.page_header("New booking", club.name, "/admin/bookings?club_id=%s&date=%s" % (club.id, selected_date), "Bookings") }}
<section class="card stack narrow">
  <h2>Who is it for?</h2>
  {% call(member) calendar.member_search(choices, url, selected_date) %}
  <a class="button" href="{{ url }}/{{ member.id }}?date={{ selected_date }}" aria-label="Choose {{ member.full_name }}">Choose</a>
  {% endcall %}
</section>
{% endblock %}
