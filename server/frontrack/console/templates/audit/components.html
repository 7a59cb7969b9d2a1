{% import "components.html" as ui %}

{% macro format_value(value) -%}
{% if value is boolean %}{{ "yes" if value else "no" }}
{%- elif value in (none, "", []) %}none
{%- elif value is sequence and value is not string and value is not mapping %}{{ value | join(", ") }}
{%- else %}{{ value }}{% endif %}
{%- endmacro %}

{# The old and new value of one key. Of two lists, only the removed and added items show. #}
{% macro change(entry, key) %}
{% set old, new = entry.old_values.get(key), entry.new_values.get(key) %}
{% if key == "permissions" %}
{% set old, new = old and old | map("permission_title") | list, new and new | map("permission_title") | list %}
{% endif %}
{% if [old, new] | select("sequence") | reject("string") | reject("mapping") | list | length == 2 %}
{% set removed, added = old | reject("in", new) | list, new | reject("in", old) | list %}
{% if removed %}removed <del>{{ format_value(removed) }}</del>{{ ";" if added }}{% endif %}
{% if added %} added <ins>{{ format_value(added) }}</ins>{% endif %}
{% else %}
{% if key in entry.old_values %}<del>{{ format_value(old) }}</del>{% endif %}
{% if key in entry.old_values and key in entry.new_values %} → {% endif %}
{% if key in entry.new_values %}<ins>{{ format_value(new) }}</ins>{% endif %}
{% endif %}
{% endmacro %}

{% macro entry_table(entries) %}
<div class="table audit">
  <table aria-label="Changes">
    <thead>
      <tr><th>What</th><th>Change</th><th>By</th><th>When</th></tr>
    </thead>
    <tbody>
      {% for entry in entries %}
      <tr>
        <td>
          <a href="/admin/audit?subject_id={{ entry.subject_id }}">{{ entry.subject_name }}</a>
          <p class="detail">{{ entry.subject_type | label }}</p>
        </td>
        <td>
          <strong>{{ entry.action | label }}</strong>
          {% for key in dict(entry.old_values, **entry.new_values) %}
          <p class="detail">{{ key | label }}: {{ change(entry, key) }}</p>
          {% endfor %}
        </td>
        <td data-label="By" class="secondary">{{ entry.actor_name or "Command line" }}</td>
        <td data-label="When" class="detail">{{ ui.timestamp(entry.occurred_at) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}
