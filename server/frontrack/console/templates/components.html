{# Display macros. A tone is accent, success, warning, danger, info, violet or neutral. #}

{% macro icon(name) %}<svg class="icon" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"/></svg>{% endmacro %}

{% macro badge(label, tone) %}<span class="badge {{ tone }}">{{ label }}</span>{% endmacro %}

{% macro member_status(status) %}
{{- badge(status | label, {"active": "success", "frozen": "info", "past_due": "warning", "cancelled": "neutral"}[status]) -}}
{% endmacro %}

{% macro alert(text, tone) %}
<p class="alert {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon("check-circle" if tone == "success" else "alert-circle-outline") }}<span>{{ text }}</span>
</p>
{% endmacro %}

{# The body of a `call` block holds the page's actions. #}
{% macro page_header(title, subtitle=none, back_url=none, back_label="Back") %}
<div class="page-header">
  <div>
    {% if back_url %}<a class="back-link" href="{{ back_url }}">{{ icon("chevron-left") }}{{ back_label }}</a>{% endif %}
    <h1>{{ title }}</h1>
    {% if subtitle %}<p class="detail">{{ subtitle }}</p>{% endif %}
  </div>
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{# With `url`, the enclosing table row becomes the link's target. #}
{% macro person(name, detail, url=none) %}
<div class="person">
  <span class="avatar color-{{ name | avatar_color_index }}" aria-hidden="true">{{ name | initials }}</span>
  <div>
    {% if url %}<a class="row-link" href="{{ url }}">{{ name }}</a>{% else %}<strong>{{ name }}</strong>{% endif %}
    <p class="detail">{{ detail }}</p>
  </div>
</div>
{% endmacro %}

{% macro empty_state(icon_name, title, explanation) %}
<div class="card empty-state">
  {{ icon(icon_name) }}
  <h2>{{ title }}</h2>
  <p class="detail">{{ explanation }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# Links that set one query parameter. `options` holds (value, label) pairs; "" clears it. #}
{% macro filter_chips(request, parameter, options, label) %}
{% set url = request.url.remove_query_params([parameter, "cursor"]) %}
<nav class="chips" aria-label="{{ label }}">
  {% for value, option_label in options %}
  <a href="?{{ (url.include_query_params(**{parameter: value}) if value else url).query }}"
    {% if request.query_params.get(parameter, "") == value | string %}aria-current="true"{% endif %}>{{ option_label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro pagination(request, next_cursor) %}
{% if next_cursor or "cursor" in request.query_params %}
<nav class="actions" aria-label="Pages">
  {% if "cursor" in request.query_params %}
  <a class="button" href="?{{ request.url.remove_query_params('cursor').query }}">First page</a>
  {% endif %}
  {% if next_cursor %}
  <a class="button" href="?{{ request.url.include_query_params(cursor=next_cursor).query }}">Next page{{ icon("chevron-right") }}</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{# console.js rewrites the text in the browser's timezone. #}
{% macro timestamp(instant) %}
<time datetime="{{ instant.isoformat() }}" data-local>{{ instant | date }}, {{ instant | time }} UTC</time>
{% endmacro %}
