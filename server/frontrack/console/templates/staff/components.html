{# Import these `with context`: they read the variables of access_form.py. #}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}

{% macro status_badge(status) %}
{% set tones = {"approved": "success", "invited": "info", "waiting": "warning", "rejected": "danger"} %}
{{ ui.badge(status | label, tones.get(status, "neutral")) }}
{% endmacro %}

{% macro access_fields() %}
{% if club_options %}
{{ forms.choices(form, "club_ids", "Clubs", club_options) }}
{% else %}
<div class="field">
  <p class="detail">There are no clubs to assign yet. <a href="/admin/clubs/new">Add a club</a> first.</p>
  {{ forms.messages(form, "club_ids", none) }}
</div>
{% endif %}
{{ forms.select(form, "role", "Role", role_options, hint="Choosing a role ticks its usual permissions, which you can then change.", **{"data-presets": role_presets | tojson | forceescape}) }}
<h2>Permissions</h2>
<div class="choice-groups">
  {% for group_name, labels in permission_groups.items() %}
  {{ forms.choices(form, "permissions", group_name, labels.items()) }}
  {% endfor %}
</div>
<script type="module" src="/admin/static/role-presets.js"></script>
{% endmacro %}

{% macro account_fields() %}
<div class="columns">
  {{ forms.input(form, "name", "Name", autocomplete="off") }}
  {{ forms.input(form, "email", "Email", type="email", autocomplete="off") }}
</div>
{{ access_fields() }}
{{ forms.checkbox(form, "is_admin", "Administrator", hint="Opens this console. It grants nothing in the app.") }}
{% endmacro %}

{# A button that posts to one of the account's actions. #}
{% macro action_button(user, action, label, class="", confirm=none) %}
{% call forms.post("/admin/staff/%s/%s" % (user.id, action), class="actions", confirm=confirm) %}
<button class="button {{ class }}">{{ label }}</button>
{% endcall %}
{% endmacro %}

{% macro reject_button(user) %}
{{ action_button(user, "reject", "Reject", confirm="Reject the request from %s?" % user.name) }}
{% endmacro %}
