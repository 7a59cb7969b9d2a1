{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "staff/components.html" as staff with context %}
{% block title %}Staff{% endblock %}
{% block content %}
{% set has_queue_overflow = request.state.approval_queue_count > queue | length %}
{% call ui.page_header("Staff", "Only approved, active accounts can use the app.") %}
<a class="button primary" href="/admin/staff/invite">{{ ui.icon("plus") }}Invite staff</a>
{% endcall %}

{% if not club_options %}
{% call ui.empty_state("map-marker-outline", "Start with a club", "Staff see only the clubs they’re assigned to, so add one before you invite anyone.") %}
<a class="button" href="/admin/clubs/new">Add your first club</a>
{% endcall %}
{% endif %}

{% if queue %}
<div class="section-header">
  <h2 id="queue-heading">Waiting for approval</h2>
  {% if has_queue_overflow %}<a href="?status=waiting#team-heading">See all {{ request.state.approval_queue_count }}</a>{% endif %}
</div>
<ul class="list" aria-labelledby="queue-heading">
  {% for user, age in queue %}
  <li>
    {{ ui.person(user.name, "%s · email verified · Requested %s" % (user.email, age)) }}
    <div class="actions">
      {{ staff.reject_button(user) }}
      <a class="button primary" href="/admin/staff/{{ user.id }}/approve">Review and approve</a>
    </div>
  </li>
  {% endfor %}
</ul>
{% endif %}

<div class="section-header">
  <h2 id="team-heading">Team</h2>
  {{ ui.filter_chips(
    request,
    "status",
    [("", "All"), ("approved", "Approved"), ("invited", "Invited"), ("deactivated", "Deactivated")]
      + ([("waiting", "Waiting")] if has_queue_overflow else [])
      + ([("rejected", "Rejected")] if has_rejected_requests else []),
    "Status",
  ) }}
</div>
<form class="toolbar compact" role="search">
  {% if "status" in form.values %}<input type="hidden" name="status" value="{{ form.values.status }}">{% endif %}
  {{ forms.input(form, "q", "Search staff", type="search", placeholder="Search by name or email", maxlength=100) }}
  {{ forms.select(form, "club_id", "Club", club_options, blank="All clubs") }}
  {{ forms.select(form, "role", "Role", role_options, blank="All roles") }}
  <button class="button">{{ ui.icon("magnify") }}Search</button>
</form>

{% if accounts %}
<div class="table">
  <table aria-labelledby="team-heading">
    <thead>
      <tr><th>Name</th><th>Role</th><th>Clubs</th><th>Status</th><th>Last sign-in</th><td class="chevron"></td></tr>
    </thead>
    <tbody>
      {% for user, status in accounts %}
      <tr>
        <td>{{ ui.person(user.name, user.email, "/admin/staff/%s" % user.id) }}</td>
        <td data-label="Role">
          {% if not user.approved %}None
          {% elif user.is_admin and not user.clubs %}Admin
          {% else %}{{ user.role | label }}{{ ", admin" if user.is_admin }}{% endif %}
        </td>
        <td data-label="Clubs" class="secondary">
          {% if user.clubs | length > 2 %}{{ user.clubs | length }} clubs
          {% else %}{{ user.clubs | join(", ", "name") or "None" }}{% endif %}
        </td>
        <td data-label="Status">{{ staff.status_badge(status) }}</td>
        <td data-label="Last sign-in" class="detail">{{ ui.timestamp(user.last_sign_in_at) if user.last_sign_in_at else "Never" }}</td>
        <td class="chevron">{{ ui.icon("chevron-right") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{% call ui.empty_state("magnify", "No staff match", "Check the spelling, or clear the filters.") %}
<a class="button" href="/admin/staff">Clear filters</a>
{% endcall %}
{% endif %}
{{ ui.pagination(request, next_cursor) }}
{% endblock %}
