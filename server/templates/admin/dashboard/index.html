{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/dashboard/parts.html" as dashboard %}
{% import "admin/bookings/parts.html" as booking_parts %}
{% import "admin/applications/parts.html" as application_parts %}

{% block title %}Dashboard{% endblock %}

{% block content %}
<div class="hero">
    {% call parts::header("Dashboard", shell.time_zone.format_date(*shell.now)) %}
        <a class="button" href="/admin/content/messages/new">{{ parts::icon("mail") }}New message</a>
    {% endcall %}
</div>

{% if setup.count_done_steps() < setup.steps.len() %}{% include "admin/dashboard/setup.html" %}{% endif %}

<div class="statistics">
    {{ dashboard::statistic(booked_slot_count, "Booked", "Next 7 days", "/admin/calendar") }}
    {{ dashboard::statistic(open_slot_count, "Open times", "Next 7 days", "/admin/calendar") }}
    {{ dashboard::statistic(shell.open_payment_count, "Payments", "To confirm or refund", self.get_payments_url()) }}
    {{ dashboard::statistic(shell.new_application_count, "Applications", "To read", "/admin/applications?filter=new") }}
</div>

{% if !failed_emails.is_empty() %}{% include "admin/dashboard/failed_emails.html" %}{% endif %}

<div class="dashboard-columns">
    {{ dashboard::payment_section("Payments to confirm", "unpaid", unpaid_bookings, "warning", "card") }}
    {{ dashboard::payment_section("Refunds to make", "refund-due", refundable_bookings, "danger", "arrow-undo") }}
    {% call dashboard::section("Next sessions", "/admin/bookings") %}
        {% if upcoming_bookings.is_empty() %}
        {{ dashboard::empty_row("calendar", "No sessions booked", "Confirmed sessions show up here.") }}
        {% else %}
        {{ booking_parts::list(upcoming_bookings, false) }}
        {% endif %}
    {% endcall %}
    {% call dashboard::section("New applications", "/admin/applications") %}
        {% if new_applications.is_empty() %}
        {{ dashboard::empty_row("compass", "Nothing to read", "Mentorship applications show up here.") }}
        {% else %}
        {{ application_parts::list(new_applications, false) }}
        {% endif %}
    {% endcall %}
</div>
{% endblock %}
