{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "imports/components.html" as parts with context %}
{% block title %}Confirm the columns{% endblock %}
{% block content %}
{{ parts.header("Confirm the columns", member_import, can_discard=true) }}
{% set options = [(not_imported, "Not imported")] %}
{% for column in columns %}{% set _ = options.append((column.index, column.label)) %}{% endfor %}
{% call forms.post(form=form, class="card stack") %}
<p class="detail">
  Rows are matched to members by member number or, without one, by name, email and phone.
  What isn’t imported stays as it is.
</p>
<div class="columns">
  {% for field in fields %}
  {% set is_ambiguous = candidates.get(field, []) | length > 1 %}
  {{ forms.select(
    form, field.value, field.label, options,
    blank="Choose a column" if is_ambiguous else none,
    hint="This could be " ~ candidates[field] | map(attribute="label") | join(" or ") ~ "." if is_ambiguous else none,
  ) }}
  {% endfor %}
</div>
{{ forms.checkbox(
  form, "overwrite_status_and_balance", "Overwrite the status and balance of existing members",
  hint="Leave this off to keep the freezes, cancellations and waivers made in Frontrack.",
) }}
<div class="actions"><button class="button primary">Preview import</button></div>
{% endcall %}

<h2>In the file</h2>
<div class="table">
  <table>
    <thead><tr><th>Column</th><th>First values</th></tr></thead>
    <tbody>
      {% for column in columns %}
      <tr>
        <td class="wrap-anywhere"><strong>{{ column.label }}</strong></td>
        <td class="detail wrap-anywhere">{{ column.samples | join(" · ") or "Empty" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}
