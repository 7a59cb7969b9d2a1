{% import "forms.html" as forms with context %}
{{ forms.input(form, "start_date", "Date", type="date") }}
{{ forms.input(form, "start_time", "Start time", type="time", hint="Local time in " ~ club.city ~ ".") }}
{{ forms.input(form, "duration_minutes", "Length in minutes", type="number", inputmode="numeric") }}
