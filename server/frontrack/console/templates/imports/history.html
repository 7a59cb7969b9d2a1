{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "imports/components.html" as parts with context %}
{% block title %}Import{% endblock %}
{% block content %}
{{ ui.page_header("Import members", "Bring in the list that a club’s old system exports. You see a preview before anything changes.") }}
{% if not club_options %}
{% call ui.empty_state("map-marker-outline", "Add a club first", "Members are imported into their home club.") %}
<a class="button primary" href="/admin/clubs">Go to Clubs</a>
{% endcall %}
{% else %}
{% call forms.post("/admin/imports", form, class="card stack", multipart=true) %}
<div class="columns">
  {{ forms.input(form, "file", "Member list", type="file", hint="CSV or .xlsx, up to 20 MB and 200,000 rows.", accept=".csv,.tsv,.txt,.xlsx") }}
  {{ forms.select(form, "club_id", "Club", club_options, blank="Choose a club", hint="The home club of everyone in the file.") }}
</div>
<div class="actions"><button class="button primary">{{ ui.icon("upload") }}Upload</button></div>
{% endcall %}

<h2>History</h2>
{% if imports %}
<div class="table">
  <table>
    <thead><tr><th>File</th><th>Club</th><th>Status</th><th>Result</th><th>Uploaded</th><td class="chevron"></td></tr></thead>
    <tbody>
      {% for member_import, summary in imports %}
      <tr>
        <td class="wrap-anywhere">
          <a class="row-link" href="/admin/imports/{{ member_import.id }}">{{ member_import.filename }}</a>
          <p class="detail">{{ member_import.actor.name if member_import.actor else "Command line" }}</p>
        </td>
        <td data-label="Club">{{ member_import.club.name }}</td>
        <td data-label="Status">{{ parts.status_badge(member_import.status, summary) }}</td>
        <td data-label="Result" class="detail">
          {% if member_import.status == "done" %}
          {{ "{:,} new, {:,} changed".format(summary.counts.new, summary.counts.changed) }}
          {% else %}
          Nothing imported
          {% endif %}
        </td>
        <td data-label="Uploaded" class="detail">{{ ui.timestamp(member_import.created_at) }}</td>
        <td class="chevron">{{ ui.icon("chevron-right") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ ui.empty_state("history", "No imports yet", "Upload a member list above. Importing it again later updates the same members.") }}
{% endif %}
{{ ui.pagination(request, next_cursor) }}
{% endif %}
{% endblock %}
