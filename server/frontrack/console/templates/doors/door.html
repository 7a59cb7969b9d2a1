{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "doors/components.html" as door_ui %}
{% block title %}{{ door.name }}{% endblock %}
{% block content %}
{% call ui.page_header(door.name, "On %s" % door.controller.name, "/admin/doors", "Doors") %}
{{ door_ui.status_badge(door) }}
{{ door_ui.mode_badge(door) }}
<a class="button" href="/admin/audit?subject_id={{ door.id }}">History</a>
{% endcall %}
{% call forms.post(form=form, class="card narrow stack") %}
  <div class="columns">
    {{ forms.input(form, "name", "Name", hint="What staff see in the app.", autocomplete="off") }}
    {{ forms.input(form, "position", "Position", type="number", hint="Lower numbers come first in the app.", min=1, max=999) }}
  </div>
  {{ forms.choices(form, "allowed_roles", "Roles that can unlock it", role_options, hint="A person also needs the permission to unlock doors.") }}
  <div class="actions">
    <button class="button primary">Save door</button>
    <a class="button quiet" href="/admin/doors">Cancel</a>
  </div>
{% endcall %}
{% call forms.post("/admin/doors/%s/remove" % door.id, class="card narrow section-header", confirm="Remove %s from the app?" % door.name) %}
  <p class="detail">The door leaves the app and stays in its current mode. Past events are kept.</p>
  <button class="button danger">Remove door</button>
{% endcall %}
{% endblock %}
