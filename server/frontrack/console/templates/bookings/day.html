{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "schedule/macros.html" as calendar %}
{% block title %}Bookings{% endblock %}
{% block content %}
{% set club_url = "/admin/bookings/" ~ view.club.id %}
{% set status_tones = {"booked": "info", "checked_in": "success", "cancelled": "neutral"} %}
{% call ui.page_header("Bookings", view.club.name ~ " · " ~ view.selected_date.strftime("%A") ~ ", " ~ view.selected_date | date ~ " · Times in " ~ view.club.city) %}
<a class="button primary" href="{{ club_url }}/new?date={{ view.selected_date }}">{{ ui.icon("plus") }}New booking</a>
{% endcall %}
{{ calendar.calendar_toolbar(view, clubs, step, "day") }}
{% if bookings %}
<div class="table">
  <table>
    <thead>
      <tr><th>Member</th><th>Time</th><th>Booked</th><th>Category</th><th>Status</th><th><span class="visually-hidden">Actions</span></th></tr>
    </thead>
    <tbody>
      {% for booking, member in bookings %}
      <tr>
        <td>{{ ui.person(member.full_name, "#" ~ member.member_number ~ (" · Visitor" if member.home_club_id != view.club.id else "")) }}</td>
        <td data-label="Time" class="number">{{ convert_to_local(booking.starts_at) | time }} to {{ convert_to_local(booking.ends_at) | time }}</td>
        <td data-label="Booked">{{ booking.resource_name }}</td>
        <td data-label="Category">{{ booking.category | label }}</td>
        <td data-label="Status">{{ ui.badge(booking.status | label, status_tones[booking.status]) }}</td>
        <td>
          {% if booking.status == "booked" %}
          {% call forms.post(club_url ~ "/" ~ booking.id ~ "/cancel", confirm="Cancel %s for %s?" % (booking.resource_name, member.full_name)) %}
          <button class="button danger" aria-label="Cancel {{ booking.resource_name }} for {{ member.full_name }}">Cancel</button>
          {% endcall %}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("bookmark-check-outline", "No bookings for this date", "Book a service or a facility for a member, or choose another date.") }}
{% endif %}
{% endblock %}
