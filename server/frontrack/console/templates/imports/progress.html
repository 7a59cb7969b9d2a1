{% extends "layout.html" %}
{% import "imports/components.html" as parts with context %}
{% set title = "Checking the file" if member_import.status == "checking" else "Importing members" %}
{% block title %}{{ title }}{% endblock %}
{% block head %}<script type="module" src="/admin/static/import-progress.js"></script>{% endblock %}
{% block content %}
{{ parts.header(title, member_import) }}
<div class="card stack narrow">
  <div class="section-header">
    <strong id="progress-label">{{ "In progress" if member_import.attempt_count else "Waiting to start" }}</strong>
    <strong id="progress-percent" class="number">{{ member_import.progress_percent }}%</strong>
  </div>
  <progress max="100" value="{{ member_import.progress_percent }}" aria-label="{{ title }}"
    data-url="/admin/imports/{{ member_import.id }}/progress"></progress>
  <p class="detail">
    {{ "Nothing changes until you confirm the preview." if member_import.status == "checking" else "The members appear all at once, at the end." }}
    You can leave this page. If it doesn’t start within a minute, check that the server’s worker is running.
  </p>
  <noscript><a class="button" href="">Refresh</a></noscript>
</div>
{% endblock %}
