{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}

{% block title %}Settings{% endblock %}

{% block content %}
{{ parts::header("Settings") }}
<nav class="chips" aria-label="Settings">
    {% for (path, label) in [("/settings", "Coaching"), ("/settings/app", "App"), ("/settings/password", "Password")] %}
    <a class="chip" href="/admin{{ path }}" {% if shell.has_path(path) %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
</nav>
<form class="stack" method="post" novalidate data-protect-input>
    {{ fields::summary(form) }}
    {% block sections %}{% endblock %}
    <div class="form-actions"><button class="button primary">Save changes</button></div>
</form>
{% endblock %}
