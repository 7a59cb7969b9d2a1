{% import "forms.html" as forms with context %}
{% call forms.post("/admin/imports/" ~ member_import.id ~ "/answers", form, class="card stack") %}
<div>
  <h2>{{ "How should this file be read?" if summary.open_questions else "Your answers" }}</h2>
  <p class="detail">Each answer applies to the whole file.</p>
</div>
{% for name, question in questions.items() %}
{{ forms.choices(form, name, question.prompt, question.choices, type="radio") }}
{% endfor %}
<div class="actions">
  {% if summary.open_questions %}
  <button class="button primary">Continue</button>
  {% else %}
  <button class="button">Change answers</button>
  {% endif %}
</div>
{% endcall %}
