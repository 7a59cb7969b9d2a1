{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% block title %}{{ member_name or "Add member" }}{% endblock %}
{% block content %}
{% call ui.page_header(member_name or "Add member", back_url="/admin/members", back_label="Members") %}
  {% if member_name %}<a class="button" href="/admin/audit?subject_id={{ request.path_params.member_id | urlencode }}">History</a>{% endif %}
{% endcall %}

{% if clubs %}
{% call forms.post(form=form, class="stack narrow") %}
  <section class="card stack">
    <h2>Contact</h2>
    <div class="columns">
      {{ forms.input(form, "first_name", "First name", maxlength=100, autocomplete="off") }}
      {{ forms.input(form, "last_name", "Last name", maxlength=100, autocomplete="off") }}
      {{ forms.input(form, "phone", "Phone (optional)", type="tel", maxlength=50, autocomplete="off") }}
      {{ forms.input(form, "email", "Email (optional)", type="email", autocomplete="off", hint="Staff can send the plan’s agreement here.") }}
    </div>
  </section>
  <section class="card stack">
    <h2>Membership</h2>
    <div class="columns">
      {{ forms.select(form, "home_club_id", "Home club", clubs, blank="Choose a club" if clubs | length > 1 else none) }}
      {{ forms.input(form, "member_number", "Member number", maxlength=50, autocomplete="off", hint="Unique at the home club. Door entries are matched by it.") }}
      {{ forms.select(form, "plan_id", "Plan", plans, blank="No plan") }}
      {{ forms.input(form, "join_date", "Join date (optional)", type="date") }}
      {{ forms.select(form, "status", "Status", statuses, hint="Cancelling also cancels future bookings and class places. Door badges are not changed.") }}
      {{ forms.input(form, "balance", "Balance due", inputmode="decimal", autocomplete="off", hint="In the home club’s currency.") }}
    </div>
  </section>
  <div class="actions">
    <button class="button primary">{{ "Save changes" if member_name else "Add member" }}</button>
    <a class="button quiet" href="/admin/members">Back to members</a>
  </div>
{% endcall %}
{% else %}
{% call ui.empty_state("map-marker-outline", "Add a club first", "Every member has a home club.") %}
  <a class="button primary" href="/admin/clubs">Go to clubs</a>
{% endcall %}
{% endif %}
{% endblock %}
