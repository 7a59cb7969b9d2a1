{% extends "layout.html" %}
{% import "forms.html" as forms with context %}
{% import "staff/components.html" as staff with context %}
{% import "audit/components.html" as audit %}
{% block title %}{{ user.name }}{% endblock %}
{% block content %}
{% set mail_badges = {"pending": ("Not sent yet", "warning"), "sent": ("Sent", "success"), "failed": ("Failed", "danger"), "cancelled": ("Cancelled", "neutral")} %}
{% call ui.page_header(user.name, user.email, "/admin/staff", "Staff") %}
{% if user.active %}
{{ staff.action_button(user, "deactivate", "Deactivate", "danger", "Deactivate %s? They are signed out at once, and their upcoming tours are unassigned." % user.name) }}
{% else %}
{{ staff.action_button(user, "reactivate", "Reactivate") }}
{% endif %}
{% endcall %}

<div class="with-aside">
  <section class="card stack" aria-label="Sign-in">
    <dl class="facts">
      <div><dt>Status</dt><dd>{{ staff.status_badge(status) }}</dd></div>
      <div><dt>Last sign-in</dt><dd>{{ ui.timestamp(user.last_sign_in_at) if user.last_sign_in_at else "Never" }}</dd></div>
      <div><dt>Open sessions</dt><dd>{{ session_count }}</dd></div>
      {% if latest_mail %}
      <div><dt>{{ latest_mail.kind | label }} email</dt><dd>{{ ui.badge(*mail_badges[latest_mail.status]) }}</dd></div>
      {% endif %}
    </dl>
    {% if status == "invited" %}
    <p class="detail">They haven’t set a password yet. If the email doesn’t arrive, pass on a link yourself.</p>
    {{ staff.action_button(user, "invitation-link", "Get invitation link") }}
    {{ staff.action_button(user, "send-link", "Resend invitation") }}
    {% elif status == "approved" %}
    {{ staff.action_button(user, "end-sessions", "End sessions", confirm="Sign %s out on every device? They can sign in again." % user.name) }}
    {{ staff.action_button(user, "send-link", "Email a password reset") }}
    {% else %}
    <p class="detail">They can’t sign in. Reactivating restores the role, clubs and permissions shown here.</p>
    {% endif %}
  </section>

  {% call forms.post("/admin/staff/%s" % user.id, form, class="card stack") %}
    <input type="hidden" name="revision" value="{{ form.values.get('revision', '') }}">
    {{ staff.account_fields() }}
    <div class="actions"><button class="button primary">Save changes</button></div>
  {% endcall %}
</div>

{% if history %}
<div class="section-header">
  <h2>Recent changes</h2>
  <a class="button quiet" href="/admin/audit?subject_id={{ user.id }}">Full history{{ ui.icon("chevron-right") }}</a>
</div>
{{ audit.entry_table(history) }}
{% endif %}
{% endblock %}
