{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}

{% block title %}Remove this time?{% endblock %}

{% block content %}
{% let start = series.first_local_start %}
<section class="card confirmation">
    <span class="emblem danger">{{ parts::icon("trash") }}</span>
    <h1>Remove this time?</h1>
    <p class="muted">{{ series.kind.label() }}, {{ start.strftime("%A %-d %B at %H:%M") }}. Students can no longer book it.</p>
    <form class="actions stacked" method="post">
        <button class="button danger" name="scope" value="single">Remove this time</button>
        {% if series.slot_ids.len() > 1 %}
        <button class="button danger" name="scope" value="series">
            Remove it on later {{ start.strftime("%A") }}s too
        </button>
        {% endif %}
        <a class="button" href="{{ self::get_week_url(start.date()) }}">Go back</a>
    </form>
</section>
{% endblock %}
