{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "imports/components.html" as parts with context %}
{% set url = "/admin/imports/" ~ member_import.id %}
{% set is_done = member_import.status == "done" %}
{% if is_done %}{% set title = "Import complete" %}
{% elif member_import.status == "failed" %}{% set title = "Import failed" %}
{% elif summary.open_questions %}{% set title = "A few questions" %}
{% elif summary.errors %}{% set title = "Fix the file" %}
{% else %}{% set title = "Preview" %}{% endif %}
{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ parts.header(title, member_import, can_discard=not is_done) }}

{% if member_import.status == "failed" %}
{{ ui.alert(member_import.failure_reason ~ " Nothing was imported.", "danger") }}
<div class="actions"><a class="button" href="{{ url }}/columns">Check the columns and try again</a></div>
{% elif summary.is_importable %}
{% include "imports/result.html" %}
{% else %}
{% if summary.errors %}
{{ ui.alert("This file has " ~ parts.count(summary.error_count, "error") ~ ", so nothing can be imported. Correct the file and upload it again.", "danger") }}
{% endif %}
{% if questions %}{% include "imports/questions.html" %}{% endif %}
{% if summary.errors %}
{{ parts.section_header("Errors", summary.errors | length, summary.error_count, url ~ "/details.csv") }}
<div class="table">
  <table>
    <thead><tr><th>Line</th><th>Column</th><th>Problem</th></tr></thead>
    <tbody>
      {% for error in summary.errors %}
      <tr>
        <td data-label="Line" class="number">{{ error.line }}</td>
        <td data-label="Column">{{ error.column }}</td>
        <td class="wrap-anywhere">{{ error.message }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
<div class="actions">
  <a class="button" href="{{ url }}/columns">Change columns</a>
  {% if summary.errors %}<a class="button" href="/admin/imports">{{ ui.icon("upload") }}Upload a corrected file</a>{% endif %}
</div>
{% endif %}
{% endblock %}
