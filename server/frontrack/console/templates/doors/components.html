{% import "components.html" as ui %}

{% macro mode_badge(door) %}
{{ ui.badge(door.persistent_mode | label, {"locked": "info", "unlocked": "warning", "scheduled": "violet"}[door.persistent_mode]) }}
{% endmacro %}

{% macro status_badge(door) %}
{{ ui.badge("Online", "success") if door.online else ui.badge("Offline", "warning") }}
{% endmacro %}
