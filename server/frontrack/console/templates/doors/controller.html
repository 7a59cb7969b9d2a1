{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% set title = controller.name if controller else "Add controller" %}
{% set path = "/admin/doors/controllers/%s" % (controller.id if controller else "new") %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{% if connection_error %}{{ ui.alert(connection_error, "danger") }}{% endif %}
{% call ui.page_header(title, club_names[controller.club_id] if controller else "An Axis A1210, A1601 or A1610 that this server can reach.", "/admin/doors", "Doors") %}
{% if controller %}
{% call forms.post(path ~ "/test") %}<button class="button">{{ ui.icon("lan-connect") }}Test connection</button>{% endcall %}
<a class="button" href="{{ path }}/doors">Pick doors</a>
<a class="button" href="/admin/audit?subject_id={{ controller.id }}">History</a>
{% endif %}
{% endcall %}
{% if club_names %}
{% call forms.post(path, form, class="card narrow stack") %}
  <div class="columns">
    {{ forms.input(form, "name", "Name", autocomplete="off", placeholder="Lobby controller") }}
    {% if not controller %}{{ forms.select(form, "club_id", "Club", club_names.items(), blank="Choose a club") }}{% endif %}
  </div>
  <div class="columns">
    {{ forms.input(form, "url", "Address", type="url", hint="Its address on the VPN to the club.", autocomplete="off", placeholder="https://10.20.0.5") }}
    {{ forms.select(form, "auth_scheme", "Authentication", scheme_options, hint="As set on the controller.") }}
  </div>
  <div class="columns">
    {{ forms.input(form, "username", "Username", hint="An administrator account on the controller.", autocomplete="off", autocapitalize="none") }}
    {{ forms.input(form, "password", "Password", type="password", hint="Leave empty to keep the saved password." if controller else "Stored encrypted and never shown again.", autocomplete="new-password") }}
  </div>
  {{ forms.textarea(form, "certificate_pem", "Certificate (optional)", hint="Paste the controller’s own certificate in PEM form, unless the server already trusts its issuer.", rows=5, spellcheck="false") }}
  <div class="actions">
    <button class="button primary">{{ "Save controller" if controller else "Save and connect" }}</button>
    <a class="button quiet" href="/admin/doors">Cancel</a>
  </div>
{% endcall %}
{% else %}
{% call ui.empty_state("map-marker-outline", "Add a club first", "Each controller belongs to one club.") %}
<a class="button primary" href="/admin/clubs/new">Add club</a>
{% endcall %}
{% endif %}
{% if controller %}
{% call forms.post(path ~ "/remove", class="card narrow section-header", confirm="Remove %s and its doors from the app?" % controller.name) %}
  <p class="detail">Its doors leave the app and stay in their current mode. Past events are kept.</p>
  <button class="button danger">Remove controller</button>
{% endcall %}
{% endif %}
{% endblock %}
