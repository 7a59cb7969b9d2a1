{# Form macros over a forms.Form. Import them `with context`, which provides csrf_token. #}
{% import "components.html" as ui %}

{# A POST form. `confirm` is a question that the browser asks before it submits. #}
{% macro post(action="", form=none, class="stack", confirm=none, multipart=false) %}
<form method="post" class="{{ class }}" novalidate
  {{ {"action": action or none, "data-confirm": confirm, "enctype": "multipart/form-data" if multipart else none} | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {% for name, text in (form.loaded_values if form else {}).items() %}
  <input type="hidden" name="loaded_{{ name }}" value="{{ text }}">
  {% endfor %}
  {% if form and "form" in form.errors %}{{ ui.alert(form.errors.form, "danger") }}{% endif %}
  {{ caller() }}
</form>
{% endmacro %}

{% macro messages(form, name, hint) %}
{% if name in form.errors %}
<p class="field-error" id="{{ name }}-message">{{ form.errors[name] }}</p>
{% elif hint %}
<p class="detail" id="{{ name }}-message">{{ hint }}</p>
{% endif %}
{% endmacro %}

{% macro control_attributes(form, name, hint) %}
{{ {
  "id": name,
  "name": name,
  "aria-invalid": "true" if name in form.errors else none,
  "aria-describedby": name ~ "-message" if hint or name in form.errors else none,
} | xmlattr }}
{% endmacro %}

{# Other keyword arguments become HTML attributes. #}
{% macro input(form, name, label, type="text", hint=none) %}
{% set value = none if type in ("password", "file") else form.values.get(name) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input type="{{ type }}" {{ control_attributes(form, name, hint) }} {{ dict(kwargs, value=value) | xmlattr }}>
  {{ messages(form, name, hint) }}
</div>
{% endmacro %}

{% macro textarea(form, name, label, hint=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <textarea {{ control_attributes(form, name, hint) }} {{ kwargs | xmlattr }}>{{ form.values.get(name) or "" }}</textarea>
  {{ messages(form, name, hint) }}
</div>
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select(form, name, label, options, hint=none, blank=none) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select {{ control_attributes(form, name, hint) }} {{ kwargs | xmlattr }}>
    {% if blank %}<option value="">{{ blank }}</option>{% endif %}
    {% for value, option_label in options %}
    <option value="{{ value }}" {% if form.values.get(name) | string == value | string %}selected{% endif %}>{{ option_label }}</option>
    {% endfor %}
  </select>
  {{ messages(form, name, hint) }}
</div>
{% endmacro %}

{# A group of checkboxes (a list field) or, with type="radio", of radio buttons. #}
{% macro choices(form, name, label, options, type="checkbox", hint=none) %}
{% set selected = (form.values.get(name, []) if type == "checkbox" else [form.values.get(name)]) | map("string") | list %}
<fieldset class="field" {% if hint or name in form.errors %}aria-describedby="{{ name }}-message"{% endif %}>
  <legend>{{ label }}</legend>
  <div class="choices">
    {% for value, option_label in options %}
    <label class="choice"><input type="{{ type }}" name="{{ name }}" value="{{ value }}" {% if value | string in selected %}checked{% endif %}>{{ option_label }}</label>
    {% endfor %}
  </div>
  {{ messages(form, name, hint) }}
</fieldset>
{% endmacro %}

{% macro checkbox(form, name, label, hint=none) %}
<div class="field">
  <label class="choice"><input type="checkbox" {{ control_attributes(form, name, hint) }} {% if form.values.get(name) %}checked{% endif %}>{{ label }}</label>
  {{ messages(form, name, hint) }}
</div>
{% endmacro %}
