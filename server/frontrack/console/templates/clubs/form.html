{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% block title %}{{ club.name if club else "Add club" }}{% endblock %}
{% block content %}
{% call ui.page_header(club.name if club else "Add club", back_url="/admin/clubs", back_label="Clubs") %}
{% if club %}
<a class="button" href="/admin/staff?club_id={{ club.id }}">See staff</a>
<a class="button" href="/admin/audit?subject_id={{ club.id }}">History</a>
{% endif %}
{% endcall %}
{% call forms.post(form=form, class="card narrow stack") %}
  <div class="columns">
    {{ forms.input(form, "name", "Name", autocomplete="off") }}
    {{ forms.input(form, "city", "City", autocomplete="off") }}
  </div>
  <div class="columns">
    {{ forms.select(form, "timezone", "Timezone", timezone_options, blank="Choose a timezone", hint="Decides what “today” is in the app." ~ (" Existing classes, tours and bookings keep their moment, so their clock times shift." if club else "")) }}
    {{ forms.select(form, "currency", "Currency", currency_options, hint="For members’ balances." ~ (" Changing it doesn’t convert them." if club else "")) }}
  </div>
  <div class="actions">
    <button class="button primary">Save club</button>
    <a class="button quiet" href="/admin/clubs">Cancel</a>
  </div>
{% endcall %}
{% endblock %}
