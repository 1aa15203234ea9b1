{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}

{% block title %}Calendar{% endblock %}

{% block content %}
{% call parts::header("Calendar", shell.describe_time_zone()) %}
    <a class="button" href="/admin/calendar/days-off">{{ parts::icon("moon") }}Days off</a>
    <a class="button primary" href="/admin/calendar/weekly">{{ parts::icon("repeat") }}Weekly times</a>
{% endcall %}

{% if !unavailable_offers.is_empty() %}
{% call parts::notice("warning", "eye-off") %}
    {% for (kind, reason) in unavailable_offers %}
        Nobody can book a {{ kind.label()|lower }} without
        {% match reason %}
        {% when UnavailableReason::MeetingLinkMissing %}its meeting link.
        {% when UnavailableReason::PriceMissing %}a price.
        {% when UnavailableReason::PaymentInstructionsMissing %}payment instructions.
        {% endmatch %}
    {% endfor %}
    <a href="/admin/settings">Open Settings</a>
{% endcall %}
{% endif %}

<section class="calendar">
    <header>
        <h2>
            {% if dates[0].month() == dates[6].month() %}
            {{ dates[0].strftime("%B") }}
            {% else %}
            {{ dates[0].strftime("%b") }} – {{ dates[6].strftime("%b") }}
            {% endif %}
            <span class="muted">{{ dates[6].year() }}</span>
        </h2>
        <nav aria-label="Weeks">
            <a class="icon-button" href="?date={{ previous_week_date }}" aria-label="Previous week">{{ parts::icon("chevron-back") }}</a>
            <a class="chip" href="/admin/calendar">Today</a>
            <a class="icon-button" href="?date={{ next_week_date }}" aria-label="Next week">{{ parts::icon("chevron-forward") }}</a>
        </nav>
    </header>
    {% if entries.is_empty() %}
    <p class="calendar-hint">No times this week. Open your weekly times, or add a single one with a day’s + button.</p>
    {% endif %}

    <div class="week">
        <div class="hour-labels" aria-hidden="true">
            <span></span>
            {% for hour in self.get_visible_hours() %}<span class="hour">{{ "{:02}"|format(hour) }}:00</span>{% endfor %}
        </div>
        {% for date in dates %}
        <section class="day {% if days_off.contains(date) %}off{% endif %}"
            {%- if *date == shell.get_today() %} aria-current="date"{% endif %}>
            <h3><span class="label">{{ date.strftime("%a") }}</span> <b>{{ date.day() }}</b></h3>
            <div class="day-slots">
                {% for hour in self.get_visible_hours() %}
                <div class="hour">
                    {% if loop.first && days_off.contains(date) %}<p class="day-note">{{ parts::icon("moon") }}Day off</p>{% endif %}
                    {% for entry in self.list_entries(date, hour) %}
                    <a class="slot {{ entry.style_class }}" href="{{ entry.url }}" title="{{ entry.kind.label() }}: {{ entry.label }}">
                        <strong>{{ entry.local_start.strftime("%H:%M") }}</strong>
                        <span>{{ entry.kind.duration().num_minutes() }} min</span>
                        <span class="truncated">{{ entry.label }}</span>
                    </a>
                    {% endfor %}
                </div>
                {% endfor %}
            </div>
            {% if *date >= shell.get_today() %}
            <a class="icon-button" href="/admin/calendar/slots/new?date={{ date }}"
                aria-label="Add a time on {{ date.strftime("%A %-d %B") }}">{{ parts::icon("add") }}</a>
            {% endif %}
        </section>
        {% endfor %}
    </div>
</section>
<p class="caption">
    Choose a booking to see it, or an open time to remove it. A time closes {{ LEAD_TIME.num_hours() }} hours before it starts.
</p>
{% endblock %}
