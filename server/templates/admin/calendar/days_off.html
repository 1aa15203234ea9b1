{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}

{% block title %}Days off{% endblock %}

{% block content %}
{{ parts::header("Days off", "Weekly times skip these days", "/admin/calendar") }}
<div class="columns">
    <form class="card" method="post" novalidate data-protect-input>
        <h2>Take time off</h2>
        {{ fields::summary(form) }}
        <div class="field-row">
            {{ fields::input(form, "first_date", "First day", kind = "date") }}
            {{ fields::input(form, "last_date", "Last day", "Leave empty for one day.", "date") }}
        </div>
        {% if let Some(warning) = removal_warning %}
            {% call parts::notice("warning", "warning", "alert") %}{{ warning }} Booked sessions stay.{% endcall %}
            {{ fields::hidden(form, "confirmed_dates") }}
            <button class="button danger" autofocus>Remove and take these days off</button>
        {% else %}
            <button class="button primary">Add days off</button>
        {% endif %}
    </form>

    {% if date_ranges.is_empty() %}
    <div class="list">{{ parts::empty_state("moon", "No days off planned", "Add a tour, a holiday or a single day.") }}</div>
    {% else %}
    <ul class="list" aria-label="Planned days off">
        {% for (first_date, last_date) in date_ranges %}
        <li class="row">
            {{ parts::date_tile(first_date) }}
            <span class="row-text">
                <strong>{{ first_date.strftime("%a %-d %b %Y") }}</strong>
                <span class="caption">
                    {% if first_date == last_date %}One day{% else %}To {{ last_date.strftime("%a %-d %b %Y") }}{% endif %}
                </span>
            </span>
            {{ parts::post_button("/admin/calendar/days-off/{}/{}/reopen"|format(first_date, last_date), "Reopen") }}
        </li>
        {% endfor %}
    </ul>
    {% endif %}
</div>
{% endblock %}
