{% extends "layout.html" %}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% block title %}Mail{% endblock %}
{% block content %}
{% set badges = {
  "pending": ("Waiting", "warning"),
  "sent": ("Sent", "success"),
  "failed": ("Failed", "danger"),
  "cancelled": ("Not needed", "neutral"),
} %}
{{ ui.page_header("Mail", "Invitations, password links and agreements from the last 90 days.") }}

{% if not is_smtp_configured %}
{{ ui.alert("No mail server is set up, so messages wait here until SMTP_HOST and MAIL_FROM are set. Meanwhile you can copy an invitation link from the person’s page under Staff.", "warning") }}
{% elif has_overdue_mail %}
{{ ui.alert("Mail is running late. Check that the Frontrack worker and Redis are running. Waiting messages go out as soon as they are.", "warning") }}
{% endif %}

{{ ui.filter_chips(request, "status", [("", "All"), ("pending", "Waiting"), ("failed", "Failed"), ("sent", "Sent")], "Status") }}

{% if jobs %}
<div class="table">
  <table>
    <thead>
      <tr><th>Message</th><th>Requested</th><th>Status</th><th><span class="visually-hidden">Actions</span></th></tr>
    </thead>
    <tbody>
      {% for job in jobs %}
      <tr>
        <td class="wrap-anywhere">
          <strong>{{ job.recipient }}</strong>
          <p class="detail">{{ job.kind | label }}</p>
          {% if job.last_error %}
          <p class="field-error">{{ job.last_error }}</p>
          {% if job.status == "pending" %}<p class="detail">Next try: {{ ui.timestamp(job.next_attempt_at) }}</p>{% endif %}
          {% endif %}
        </td>
        <td data-label="Requested" class="detail">{{ ui.timestamp(job.created_at) }}</td>
        <td data-label="Status">{{ ui.badge(*badges[job.status]) }}</td>
        <td>
          {% if job.status == "failed" or (job.status == "pending" and job.last_error) %}
          {% call forms.post("/admin/mail/" ~ job.id ~ "/retry") %}
          <button class="button" aria-label="Retry {{ job.kind | label | lower }} to {{ job.recipient }}">Retry</button>
          {% endcall %}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% elif status %}
{{ ui.empty_state("email-outline", "Nothing here", "No message has this status. Choose All to see the rest.") }}
{% else %}
{{ ui.empty_state("email-outline", "No mail yet", "Messages appear here when you invite someone, or when staff reset a password or resend an agreement.") }}
{% endif %}
{{ ui.pagination(request, next_cursor) }}
{% endblock %}
