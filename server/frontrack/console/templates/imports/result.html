{# The preview of an importable file, and the result of a finished import. #}
{% import "components.html" as ui %}
{% import "forms.html" as forms with context %}
{% import "imports/components.html" as parts with context %}
{% set write_count = summary.counts.new + summary.counts.changed %}
{% if is_done %}
{{ ui.alert("Imported into " ~ member_import.club.name ~ ". Staff can find these members in the app now.", "success") }}
{% elif not write_count %}
{{ ui.alert("There is nothing to import: no member is new or changed.", "info") }}
{% endif %}

<div class="figures">
  {% for name, count in summary.counts %}
  <p class="card"><strong>{{ "{:,}".format(count) }}</strong> <span class="detail">{{ name | label }}</span></p>
  {% endfor %}
</div>
{% if summary.counts.skipped %}
<p class="detail">Skipped rows are leads, prospects, visitors, totals, and rows with nothing to import.</p>
{% endif %}
{% if summary.kept_account_count %}
{{ ui.alert("The file has another status or balance for " ~ parts.count(summary.kept_account_count, "existing member") ~ ". Frontrack’s values are kept."
  ~ ("" if is_done else " To take the file’s, choose to overwrite them under Change columns."), "warning") }}
{% endif %}
{% if summary.new_plan_names %}
{{ ui.alert(parts.count(summary.new_plan_names | length, "new plan") ~ ": " ~ summary.new_plan_names | join(", ") ~ ". Upload agreements under Plans after the import.", "info") }}
{% endif %}

{% if is_done %}
<div class="actions"><a class="button primary" href="/admin/members?club={{ member_import.club_id }}">View members</a></div>
{% else %}
{% call forms.post(url ~ "/confirm", class="actions") %}
{% if write_count %}<button class="button primary">Import {{ parts.count(write_count, "member") }}</button>{% endif %}
<a class="button" href="{{ url }}/columns">Change columns</a>
{% endcall %}
{% endif %}

{% if summary.changes %}
{{ parts.section_header("Changes", summary.changes | length, summary.change_count, url ~ "/details.csv") }}
<div class="table">
  <table>
    <thead><tr><th>Member</th><th>Field</th><th>Before</th><th>After</th></tr></thead>
    <tbody>
      {% for change in summary.changes %}
      <tr>
        <td>{{ ui.person(change.name, "#" ~ change.member_number ~ " · line " ~ change.line) }}</td>
        <td data-label="Field">{{ change.field.label }}</td>
        {% for label, value in (("Before", change.old_value), ("After", change.new_value)) %}
        <td data-label="{{ label }}" class="wrap-anywhere">{{ parts.field_value(change.field, value) }}</td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}

{% if summary.new_member_samples %}
{{ parts.section_header("New members", summary.new_member_samples | length, summary.counts.new) }}
<div class="table">
  <table>
    <thead><tr><th>Member</th><th>Contact</th><th>Status</th><th>Plan</th><th>Joined</th><th>Balance</th></tr></thead>
    <tbody>
      {% for member in summary.new_member_samples %}
      <tr>
        <td>{{ ui.person(member.name, "#" ~ member.member_number) }}</td>
        <td data-label="Contact" class="detail wrap-anywhere"><div><p>{{ member.email }}</p><p>{{ member.phone }}</p></div></td>
        <td data-label="Status">{{ parts.field_value("status", member.status) }}</td>
        <td data-label="Plan">{{ parts.field_value("plan", member.plan) }}</td>
        <td data-label="Joined">{{ parts.field_value("join_date", member.join_date and member.join_date | date) }}</td>
        <td data-label="Balance" class="number">{{ member.balance | money(member_import.club.currency) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% if questions and not is_done %}{% include "imports/questions.html" %}{% endif %}
