{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "schedule/macros.html" as calendar %}
{% block title %}{{ item.title }}{% endblock %}
{% block content %}
{% set item_url = "/admin/schedule/%s/items/%s" % (club.id, item.id) %}
{% set week_url = "/admin/schedule?club_id=%s&date=%s" % (club.id, convert_to_local(item.starts_at).date()) %}
{% if refusal %}{{ ui.alert(refusal, "danger") }}{% endif %}
{% call ui.page_header(item.title, [period, item.trainer_name, item.room, club.name] | join(" · "), week_url, "Schedule") %}
{% if item.series_id %}{{ ui.badge("Weekly", "violet") }}{% endif %}
<a class="button" href="{{ item_url }}/edit">{{ ui.icon("pencil-outline") }}Edit</a>
{% endcall %}

<section class="card stack" aria-labelledby="add-heading">
  <h2 id="add-heading">Add an attendee</h2>
  {% if roster | length >= item.capacity %}
  <p class="detail">This {{ item.kind }} is full. Remove an attendee, or edit it to raise the capacity.</p>
  {% else %}
  {% set attendee_ids = roster | map(attribute="member.id") | list %}
  {% call(member) calendar.member_search(choices, action=item_url) %}
  {% if member.id in attendee_ids %}
  {{ ui.badge("Booked", "info") }}
  {% else %}
  {% call forms.post(item_url ~ "/members/" ~ member.id ~ "/add") %}
  <button class="button primary" aria-label="Add {{ member.full_name }}">Add</button>
  {% endcall %}
  {% endif %}
  {% endcall %}
  {% endif %}
</section>

<div class="section-header">
  <h2>Attendees</h2>
  <strong class="number">{{ roster | length }}/{{ item.capacity }} booked</strong>
</div>
{% if roster %}
<ul class="list" aria-label="Attendees">
  {% for attendee, member, plan_name in roster %}
  <li>
    {{ ui.person(member.full_name, "#" ~ member.member_number ~ " · " ~ (plan_name or "No plan") ~ (" · Visitor" if member.home_club_id != club.id else "")) }}
    <div class="actions">
      {{ calendar.status_flag(member) }}
      {% if attendee.checked_in_at %}{{ ui.badge("Checked in " ~ convert_to_local(attendee.checked_in_at) | time, "success") }}{% endif %}
      {% call forms.post(item_url ~ "/attendees/" ~ attendee.id ~ "/remove", confirm="Remove %s from %s?" % (member.full_name, item.title)) %}
      <button class="button quiet" aria-label="Remove {{ member.full_name }}">Remove</button>
      {% endcall %}
    </div>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("account-group-outline", "Nobody is booked yet", "Search for a member above to add them.") }}
{% endif %}

<section class="card stack" aria-labelledby="remove-heading">
  <div>
    <h2 id="remove-heading">Remove from the schedule</h2>
    <p class="detail">Its attendees and their check-ins are removed too. Members aren’t notified.</p>
  </div>
  {% call forms.post(item_url ~ "/remove", class="actions", confirm="Remove %s and its attendees? This can’t be undone." % item.title) %}
  <button class="button danger" name="scope" value="single">Remove this date</button>
  {% if later_count %}
  <button class="button danger" name="scope" value="following">Remove this and later dates ({{ later_count + 1 }})</button>
  {% endif %}
  {% endcall %}
</section>
{% endblock %}
