{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/lists.html" as lists %}
{% import "admin/bookings/parts.html" as booking_parts %}

{% block title %}Bookings{% endblock %}

{% block content %}
{{ parts::header("Bookings", shell.describe_time_zone()) }}
{{ lists::toolbar(
    listing,
    [("", "Upcoming"), ("unpaid", "Unpaid"), ("refund-due", "Refund due"), ("all", "All")],
    "Name, e-mail or reference",
) }}

{% if !listing.rows.is_empty() %}
    {{ booking_parts::list(listing.rows) }}
{% else if !listing.query.search.is_empty() %}
    {% call parts::empty_state("search", "Nothing found", "No booking in this list has that name, e-mail or reference.") %}
        {% if listing.query.has_filter("all") %}
        <a class="button" href="?filter=all">Clear the search</a>
        {% else %}
        <a class="button primary" href="{{ listing.query.get_url("all", 1) }}">Search all bookings</a>
        {% endif %}
    {% endcall %}
{% else if listing.query.has_filter("unpaid") %}
    {{ parts::empty_state("card", "No payments to confirm", "A paid session waits here until you mark it paid.") }}
{% else if listing.query.has_filter("refund-due") %}
    {{ parts::empty_state("arrow-undo", "No refunds to make", "A paid session that is cancelled shows up here.") }}
{% else %}
    {% call parts::empty_state("people", "No sessions booked", "Students book in the app, from the times that you open.") %}
        <a class="button primary" href="/admin/calendar">Open the calendar</a>
    {% endcall %}
{% endif %}
{{ lists::paging(listing) }}
{% endblock %}
