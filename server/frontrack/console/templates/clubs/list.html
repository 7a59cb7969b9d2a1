{% extends "layout.html" %}
{% block title %}Clubs{% endblock %}
{% block content %}
{% call ui.page_header("Clubs", "Staff see only the clubs they’re assigned to.") %}
<a class="button primary" href="/admin/clubs/new">{{ ui.icon("plus") }}Add club</a>
{% endcall %}
{% if clubs %}
<div class="table">
  <table aria-label="Clubs">
    <thead>
      <tr><th>Club</th><th>Timezone</th><th>Currency</th><th>Active staff</th><td class="chevron"></td></tr>
    </thead>
    <tbody>
      {% for club in clubs %}
      <tr>
        <td>{{ ui.person(club.name, club.city, "/admin/clubs/%s" % club.id) }}</td>
        <td data-label="Timezone" class="secondary">{{ club.timezone | replace("_", " ") }}</td>
        <td data-label="Currency" class="secondary">{{ club.currency }}</td>
        <td data-label="Active staff" class="number">{{ staff_counts.get(club.id, 0) }}</td>
        <td class="chevron">{{ ui.icon("chevron-right") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("map-marker-outline", "No clubs yet", "Add your first club, then invite its staff.") }}
{% endif %}
{% endblock %}
