{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}

{% block title %}Add a time{% endblock %}

{% block content %}
{{ parts::header("Add a time", shell.describe_time_zone(), "/admin/calendar") }}
<form class="stack" method="post" novalidate data-protect-input>
    {{ fields::summary(form) }}
    {% call fields::section("One time", "It doesn’t repeat, and it can be on a day off.") %}
        {{ fields::choices(form, "kind", "Kind", KIND_OPTIONS) }}
        <div class="field-row">
            {{ fields::input(form, "date", "Date", kind = "date") }}
            {{ fields::input(form, "time", "Start time", "Like 18:30 or 6:30pm.") }}
        </div>
    {% endcall %}
    <div class="form-actions"><button class="button primary">Open this time</button></div>
</form>
{% endblock %}
