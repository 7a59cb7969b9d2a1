{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% block title %}{{ plan.name if plan else "Add plan" }}{% endblock %}
{% block content %}
{% set plan_url = "/admin/plans/" ~ (plan.id if plan else "new") %}
{% set has_agreement = plan and plan.agreement_filename %}
{{ ui.page_header(plan.name if plan else "Add plan", back_url="/admin/plans", back_label="Plans") }}

{% call forms.post(plan_url, form, class="card stack narrow", multipart=true) %}
  {{ forms.input(form, "name", "Name", maxlength=100, autocomplete="off") }}
  {{ forms.input(form, "agreement", "Replace the agreement" if has_agreement else "Agreement (optional)", type="file", accept="application/pdf,.pdf", hint="A PDF of up to 10 MB.") }}
  <div class="actions"><button class="button primary">{{ "Save changes" if plan else "Add plan" }}</button></div>
{% endcall %}

{% if plan %}
<ul class="list narrow">
  {% if has_agreement %}
  <li>
    <div><strong>Current agreement</strong><p class="detail">{{ plan.agreement_filename }}</p></div>
    <div class="actions">
      <a class="button" href="{{ plan_url }}/agreement">{{ ui.icon("download") }}Download</a>
      {% call forms.post(plan_url ~ "/remove-agreement", confirm="Remove this agreement? Staff won’t be able to email it.") %}
        <button class="button danger">Remove</button>
      {% endcall %}
    </div>
  </li>
  {% endif %}
  <li>
    <div><strong>Delete this plan</strong><p class="detail">Only a plan that no member is on can be deleted.</p></div>
    {% call forms.post(plan_url ~ "/delete", confirm="Delete " ~ plan.name ~ "?") %}
      <button class="button danger">Delete plan</button>
    {% endcall %}
  </li>
</ul>
{% endif %}
{% endblock %}
