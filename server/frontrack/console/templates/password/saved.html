{% extends "public_layout.html" %}
{% import "components.html" as ui %}
{% block title %}Your password is set{% endblock %}
{% block content %}
<h1>Your password is set</h1>
{% if not user.approved %}
{{ ui.alert("Your request is now with your club’s administrator. We’ll email you once it’s approved.", "info") }}
{% elif user.is_admin %}
{{ ui.alert("You can now sign in as %s." % user.email, "success") }}
<a class="button primary" href="/admin/sign-in">Open the console</a>
{% else %}
{{ ui.alert("Open the Frontrack app and sign in as %s." % user.email, "success") }}
{% endif %}
{% endblock %}
