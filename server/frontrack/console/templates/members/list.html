{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% block title %}Members{% endblock %}
{% block content %}
{% set is_filtered = form.values.q or form.values.club %}
{% call ui.page_header("Members", "Staff see the members whose home club is assigned to them.") %}
  <a class="button" href="/admin/imports">{{ ui.icon("upload") }}Import</a>
  <a class="button primary" href="/admin/members/new">{{ ui.icon("plus") }}Add member</a>
{% endcall %}

{% if page.members or is_filtered %}
<form class="toolbar" role="search">
  {{ forms.input(form, "q", "Name, member number or phone", type="search", maxlength=100, autocomplete="off") }}
  {{ forms.select(form, "club", "Home club", club_options, blank="All clubs") }}
  <button class="button">{{ ui.icon("magnify") }}Search</button>
</form>
{% endif %}

{% if page.members %}
<div class="table">
  <table>
    <thead>
      <tr><th>Name</th><th>Number</th><th>Home club</th><th>Plan</th><th>Status</th><th>Balance due</th><th><span class="visually-hidden">Open</span></th></tr>
    </thead>
    <tbody>
      {% for member in page.members %}
      {% set club = clubs[member.home_club_id] %}
      <tr>
        <td>{{ ui.person(member.full_name, member.email or member.phone, "/admin/members/" ~ member.id) }}</td>
        <td data-label="Number" class="number">{{ member.member_number }}</td>
        <td data-label="Home club">{{ club.name }}</td>
        <td data-label="Plan">{{ plan_names.get(member.plan_id, "No plan") }}</td>
        <td data-label="Status">{{ ui.member_status(member.status) }}</td>
        <td data-label="Balance due" class="number">{{ member.balance_due_cents | money(club.currency) }}</td>
        <td class="chevron">{{ ui.icon("chevron-right") }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% elif is_filtered %}
{{ ui.empty_state("magnify", "No members match", "Try a name, a member number or part of a phone number.") }}
{% else %}
{{ ui.empty_state("account-group-outline", "No members yet", "Add a member, or import the list from your previous system.") }}
{% endif %}
{{ ui.pagination(request, page.next_cursor) }}
{% endblock %}
