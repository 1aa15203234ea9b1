{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}
{% import "admin/bookings/parts.html" as booking_parts %}

{% block title %}{{ booking.get_student_name() }}{% endblock %}

{% block content %}
{{ parts::header(booking.get_student_name(), booking.kind.label(), "/admin/bookings") }}
<div class="columns">
    <div class="stack">
        <section class="card">
            <div class="section-header">
                <div class="summary">
                    {{ parts::date_tile(shell.time_zone.to_local(*booking.starts_at)) }}
                    <div>
                        <strong>{{ shell.time_zone.format_date(*booking.starts_at) }}</strong>
                        <p class="caption">{{ booking.format_time_range(shell.time_zone) }}</p>
                    </div>
                </div>
                {{ booking_parts::status_badge(booking) }}
            </div>
            {% if let Some(meeting_url) = booking.revealed_meeting_url() %}
            <a class="button primary" href="{{ meeting_url }}" target="_blank">{{ parts::icon("videocam") }}Join</a>
            {% endif %}
            <dl class="details">
                {% if let Some(student) = booking.student %}
                <div><dt>E-mail</dt><dd><a href="mailto:{{ student.email|urlencode }}">{{ student.email }}</a></dd></div>
                {% endif %}
                <div><dt>Their time</dt><dd>{{ booking.format_time_range(booking.time_zone) }}</dd></div>
                <div><dt>Booked</dt><dd>{{ shell.time_zone.format_date_time(*booking.created_at) }}</dd></div>
                {% if let Some(reason) = booking.cancellation_reason %}
                <div>
                    <dt>Cancelled</dt>
                    <dd>
                        {% match reason %}
                        {% when bookings::CancellationReason::Student %}By the student
                        {% when bookings::CancellationReason::Editor %}By your team
                        {% when bookings::CancellationReason::PaymentDeclined %}Payment declined
                        {% when bookings::CancellationReason::PaymentTimeout %}Not paid in time
                        {% endmatch %}
                    </dd>
                </div>
                {% endif %}
            </dl>
        </section>
        {% if let Some(payment) = booking.payment %}{% include "admin/bookings/payment.html" %}{% endif %}
    </div>

    <div class="stack">
        {% include "admin/bookings/preparation.html" %}
        {% if booking.status == BookingStatus::Confirmed || booking.status == BookingStatus::PendingPayment %}
        <form class="card" method="post" novalidate data-protect-input>
            <h2>Meeting</h2>
            {{ fields::summary(form) }}
            {{ fields::hidden(form, "revision") }}
            {{ fields::input(
                form, "meeting_url", "Link for this session",
                "If you change it after confirmation, the student gets an e-mail.", kind = "url",
            ) }}
            <button class="button">Save link</button>
        </form>
        {% endif %}
        {% if booking.status != BookingStatus::Cancelled %}
        <a class="button danger" href="/admin/bookings/{{ booking.id }}/cancel">
            {% if booking.payment_status() == Some(PaymentStatus::Succeeded) %}Cancel and refund{% else %}Cancel session{% endif %}
        </a>
        {% endif %}
    </div>
</div>
{% endblock %}
