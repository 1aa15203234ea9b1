{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}

{% block title %}Weekly times{% endblock %}

{% block content %}
{{ parts::header("Weekly times", shell.describe_time_zone(), "/admin/calendar") }}
<form class="stack" method="post" novalidate data-protect-input>
    {{ fields::summary(form) }}
    {% call fields::section("Each week", "Students see these times in their own time zone.") %}
        {{ fields::choices(form, "kind", "Kind", KIND_OPTIONS) }}
        {{ fields::choices(form, "weekdays", "Days", WEEKDAY_OPTIONS, "checkbox") }}
        {{ fields::input(
            form, "start_times", "Start times",
            "List the starts, like 17:00, 6:30pm. A range like 10–13 is filled back to back.",
        ) }}
    {% endcall %}
    {% call fields::section("Period", "Days off and times that are already taken are left out, so you can run this again to extend it.") %}
        <div class="field-row">
            {{ fields::input(form, "first_date", "From", kind = "date") }}
            {{ fields::input(form, "week_count", "Number of weeks", inputmode = "numeric") }}
        </div>
    {% endcall %}
    <div class="form-actions"><button class="button primary">Open these times</button></div>
</form>
{% endblock %}
