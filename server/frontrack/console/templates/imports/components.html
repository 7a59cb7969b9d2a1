{# Import these macros `with context`, which provides csrf_token. #}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}

{% macro header(title, member_import, can_discard=false) %}
{% call ui.page_header(title, member_import.filename ~ " · " ~ member_import.club.name, "/admin/imports", "Import") %}
{% if can_discard %}
{% call forms.post("/admin/imports/" ~ member_import.id ~ "/discard", confirm="Discard this file? No member changes.") %}
<button class="button">{{ ui.icon("close") }}Discard file</button>
{% endcall %}
{% endif %}
{% endcall %}
{% endmacro %}

{% macro status_badge(status, summary) %}
{% if status != "checked" %}
{{ ui.badge(*{
  "uploaded": ("Needs columns", "warning"),
  "checking": ("Checking", "info"),
  "importing": ("Importing", "info"),
  "done": ("Imported", "success"),
  "failed": ("Failed", "danger"),
}[status]) }}
{% elif summary.open_questions %}
{{ ui.badge("Needs answers", "warning") }}
{% elif summary.errors %}
{{ ui.badge("Has errors", "danger") }}
{% else %}
{{ ui.badge("Ready to import", "accent") }}
{% endif %}
{% endmacro %}

{% macro count(value, singular, plural=none) %}{{ "{:,}".format(value) }} {{ singular if value == 1 else plural or singular ~ "s" }}{% endmacro %}

{# The heading of a table that shows `shown_count` of `total_count` items. #}
{% macro section_header(title, shown_count, total_count, download_url=none) %}
<div class="section-header">
  <div>
    <h2>{{ title }}</h2>
    {% if shown_count < total_count %}<p class="detail">The first {{ shown_count }} of {{ "{:,}".format(total_count) }}.</p>{% endif %}
  </div>
  {% if download_url %}<a class="button" href="{{ download_url }}">{{ ui.icon("download") }}Download all</a>{% endif %}
</div>
{% endmacro %}

{% macro field_value(field, value) %}
{% if not value %}<span class="detail">Empty</span>
{% elif field == "status" %}{{ ui.member_status(value) }}
{% else %}{{ value }}{% endif %}
{% endmacro %}
