{% extends "layout.html" %}
{% import "components.html" as ui %}
{% block title %}Plans{% endblock %}
{% block content %}
{% call ui.page_header("Plans", "Staff can email a member the agreement of their plan.") %}
  <a class="button primary" href="/admin/plans/new">{{ ui.icon("plus") }}Add plan</a>
{% endcall %}

{% if plans %}
<div class="table">
  <table>
    <thead>
      <tr><th>Plan</th><th>Agreement</th><th><span class="visually-hidden">Open</span></th></tr>
    </thead>
    <tbody>
      {% for plan in plans %}
      <tr>
        <td><a class="row-link" href="/admin/plans/{{ plan.id }}">{{ plan.name }}</a></td>
        <td data-label="Agreement">{{ plan.agreement_filename or ui.badge("No PDF", "warning") }}</td>
        <td class="chevron">{{ ui.icon("chevron-right") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("file-document-outline", "No plans yet", "Add each membership that you sell, with its agreement as a PDF.") }}
{% endif %}
{% endblock %}
