{% extends "layout.html" %}
{% import "components.html" as ui %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{{ ui.page_header(title) }}
{% call ui.empty_state("map-marker-outline", "No clubs yet", "Classes and bookings belong to a club, so add one first.") %}
<a class="button primary" href="/admin/clubs">Go to Clubs</a>
{% endcall %}
{% endblock %}
