{# Parts of the schedule and bookings pages. #}
{% import "components.html" as ui %}

{# Chooses the club and the date. `step` is how far the arrows move, and `unit` names it. #}
{% macro calendar_toolbar(view, clubs, step, unit) %}
{% set url = "?club_id=" ~ view.club.id %}
<form class="toolbar" method="get">
  <div class="field">
    <label for="club_id">Club</label>
    <select id="club_id" name="club_id">
      {% for club in clubs %}
      <option value="{{ club.id }}" {% if club.id == view.club.id %}selected{% endif %}>{{ club.name }}</option>
      {% endfor %}
    </select>
  </div>
  <div class="field">
    <label for="date">Date</label>
    <input type="date" id="date" name="date" value="{{ view.selected_date }}">
  </div>
  <button class="button">Show</button>
  <nav class="actions" aria-label="Dates">
    <a class="button" href="{{ url }}&amp;date={{ view.selected_date - step }}" aria-label="Previous {{ unit }}">{{ ui.icon("chevron-left") }}</a>
    <a class="button" href="{{ url }}">Today</a>
    <a class="button" href="{{ url }}&amp;date={{ view.selected_date + step }}" aria-label="Next {{ unit }}">{{ ui.icon("chevron-right") }}</a>
  </nav>
</form>
{% endmacro %}

{# The body of the `call` block renders the action for each member who can be booked. #}
{% macro member_search(choices, action, selected_date=none) %}
<form class="toolbar" method="get" action="{{ action }}" role="search">
  {% if selected_date %}<input type="hidden" name="date" value="{{ selected_date }}">{% endif %}
  <div class="field">
    <label for="q">Find a member</label>
    <input type="search" id="q" name="q" value="{{ choices.query }}" maxlength="100" placeholder="Name, member number or phone" autocomplete="off">
  </div>
  <button class="button">{{ ui.icon("magnify") }}Search</button>
</form>
{% if choices.members %}
<ul class="list" aria-label="Matching members">
  {% for member in choices.members %}
  <li>
    {{ ui.person(member.full_name, "#" ~ member.member_number ~ " · " ~ choices.club_names[member.home_club_id]) }}
    <div class="actions">
      {{ status_flag(member) }}
      {% if member.status != "cancelled" %}{{ caller(member) }}{% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
{% if choices.has_more %}<p class="detail">More members match. Type more of the name, or the member number.</p>{% endif %}
{% elif choices.query %}
<p class="detail" role="status">No members match “{{ choices.query }}”.</p>
{% endif %}
{% endmacro %}

{% macro status_flag(member) %}
{% if member.status != "active" %}{{ ui.member_status(member.status) }}{% endif %}
{% endmacro %}

{% macro suggestions(id, names) %}
<datalist id="{{ id }}">
  {% for name in names | unique | sort %}<option value="{{ name }}"></option>{% endfor %}
</datalist>
{% endmacro %}
