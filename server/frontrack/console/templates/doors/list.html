{% extends "layout.html" %}
{% import "doors/components.html" as door_ui %}
{% block title %}Doors{% endblock %}
{% block content %}
{% call ui.page_header("Doors", "Staff can unlock a door when their role is allowed there.") %}
<a class="button" href="/admin/doors/export">{{ ui.icon("download") }}Export events</a>
<a class="button primary" href="/admin/doors/controllers/new">{{ ui.icon("plus") }}Add controller</a>
{% endcall %}
{% if doors and not is_poller_running %}
{{ ui.alert("Door status and badge events aren’t being updated. Start “frontrack poll-controllers” on the server.", "warning") }}
{% endif %}
{% for club in clubs %}
{% set club_controllers = controllers | selectattr("club_id", "eq", club.id) | list %}
{% set club_doors = doors | selectattr("club_id", "eq", club.id) | list %}
{% if club_controllers %}
<section class="stack" aria-label="{{ club.name }}">
  <div class="section-header">
    <h2>{{ club.name }}</h2>
    {% if club_doors %}<p class="detail">{{ club_doors | selectattr("online") | list | length }} of {{ club_doors | length }} online</p>{% endif %}
  </div>
  {% for controller in club_controllers %}
  {% set controller_doors = club_doors | selectattr("controller_id", "eq", controller.id) | list %}
  <div class="table">
    <div class="section-header">
      <div class="person">
        <span class="avatar tinted accent">{{ ui.icon("lan-connect") }}</span>
        <div>
          <h3>{{ controller.name }}</h3>
          <p class="detail">{{ controller.url }}{{ " · No doors added yet" if not controller_doors }}</p>
        </div>
      </div>
      <div class="actions">
        <a class="button" href="/admin/doors/controllers/{{ controller.id }}/doors">Pick doors<span class="visually-hidden"> of {{ controller.name }}</span></a>
        <a class="button" href="/admin/doors/controllers/{{ controller.id }}">Settings<span class="visually-hidden"> of {{ controller.name }}</span></a>
      </div>
    </div>
    {% if controller_doors %}
    <table aria-label="Doors of {{ controller.name }}">
      <thead>
        <tr><th>Door</th><th>Status</th><th>Mode</th><th>Can unlock</th><td class="chevron"></td></tr>
      </thead>
      <tbody>
        {% for door in controller_doors %}
        <tr>
          <td>
            <a class="row-link" href="/admin/doors/{{ door.id }}">{{ door.name }}</a>
            {% if not door.online %}<p class="detail">Last online: {{ ui.timestamp(door.offline_since) }}</p>{% endif %}
          </td>
          <td data-label="Status">{{ door_ui.status_badge(door) }}</td>
          <td data-label="Mode">{{ door_ui.mode_badge(door) }}</td>
          <td data-label="Can unlock" class="secondary">{{ door.allowed_roles | map("label") | join(", ") }}</td>
          <td class="chevron">{{ ui.icon("chevron-right") }}</td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
    {% endif %}
  </div>
  {% endfor %}
</section>
{% endif %}
{% endfor %}
{% if not controllers %}
{{ ui.empty_state("door", "No doors yet", "Add a club’s Axis door controller, then pick the doors that staff can use.") }}
{% endif %}
{% endblock %}
