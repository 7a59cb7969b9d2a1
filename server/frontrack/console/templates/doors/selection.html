{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Pick doors{% endblock %}
{% block content %}
{{ ui.page_header("Pick doors", "Connected to %s." % controller.name, "/admin/doors", "Doors") }}
<div class="narrow stack">
  {% if door_options %}
  {% call forms.post(form=form, class="card stack") %}
    {{ forms.choices(form, "tokens", "Doors to add", door_options, hint="Already added: " ~ added_names | join(", ") if added_names else none) }}
    {{ forms.choices(form, "allowed_roles", "Roles that can unlock them", role_options, hint="You can change this for each door afterwards.") }}
    <div class="actions">
      <button class="button primary">Add doors</button>
      <a class="button quiet" href="/admin/doors">Cancel</a>
    </div>
  {% endcall %}
  {% else %}
  {{ ui.empty_state("door", "No doors to add", "Already added: " ~ added_names | join(", ") if added_names else "Set up a door on the controller, then reload this page.") }}
  {% endif %}
  {% if unsupported_names %}
  {{ ui.alert("%s can’t be opened for exactly 4 seconds. Set the access time to 4 seconds on the controller, then reload this page." % unsupported_names | join(", "), "warning") }}
  {% endif %}
</div>
{% endblock %}
