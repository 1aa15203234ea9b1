{% extends "booking/layout.html" %}

{% block title %}Your booking{% endblock %}

{% block content %}
{% let local_start = booking.time_zone.to_local(booking.starts_at.clone()) %}
<header>
    <h1>Your booking</h1>
    <p class="badge" data-status="{{ booking.status|fmt("{:?}") }}">{{ booking.status.label() }}</p>
</header>

<section class="card">
    <div class="summary">
        <p class="date-tile" aria-hidden="true">{{ local_start.strftime("%b") }} <b>{{ local_start.day() }}</b></p>
        <div>
            <h2>{{ booking.kind.label() }}</h2>
            <p class="muted">{{ booking.time_zone.format_date(booking.starts_at.clone()) }}</p>
            <p class="muted">{{ booking.format_time_range(booking.time_zone) }}</p>
        </div>
    </div>

    {% if let Some(meeting_url) = booking.revealed_meeting_url() %}
    <div class="actions">
        <a class="button primary" href="{{ meeting_url }}">Join the call</a>
        <a class="button" href="/booking/{{ access_token }}/invite.ics">Add to calendar</a>
    </div>
    {% if !booking.checklist.is_empty() %}
    <div>
        <h3 class="label">Before we meet</h3>
        <ul class="checklist">
            {% for item in booking.checklist %}
            <li>{{ item.label }}{% if item.done %} <span>Done</span>{% endif %}</li>
            {% endfor %}
        </ul>
    </div>
    {% endif %}
    {% endif %}

    {% if let Some(reason) = booking.describe_cancellation() %}
    <p>{{ reason }} {{ booking.describe_refund().unwrap_or_default() }}</p>
    <p class="muted">You can pick a new time in the app whenever you’re ready.</p>
    {% else if booking.status == BookingStatus::Completed %}
    <p class="muted">Thank you for coming. You can book your next session in the app.</p>
    {% endif %}
</section>

{% if booking.status == BookingStatus::PendingPayment %}
{% if let Some(payment) = booking.payment %}
<section class="card">
    <div>
        <h2 class="label">To pay</h2>
        <p class="amount">{{ payment.price() }}</p>
    </div>
    <dl>
        <div><dt>Reference</dt><dd class="reference">{{ payment.reference }}</dd></div>
        <div><dt>Pay by</dt><dd>{{ booking.time_zone.format_date_time(payment.deadline_at.clone()) }}</dd></div>
    </dl>
    {% if payment.method == PaymentMethod::Manual %}
    <div>
        <h3 class="label">How to pay</h3>
        <p class="instructions">{{ payment_instructions }}</p>
    </div>
    <p class="muted">Include the reference with your payment. We’ll send the meeting link once it arrives.</p>
    {% else if let Some(checkout_url) = payment.checkout_url %}
    <a class="button primary" href="{{ checkout_url }}">Pay now</a>
    {% endif %}
</section>
{% endif %}
{% endif %}

{% if booking.can_student_cancel(now.clone()) %}
<details>
    <summary>Cancel session</summary>
    <form class="card" method="post" action="/booking/{{ access_token }}/cancel">
        <p>
            The time will be offered to someone else.
            {% if booking.payment.is_some() %}Anything you’ve paid is refunded in full.{% endif %}
        </p>
        <div class="actions">
            <a class="button" href="/booking/{{ access_token }}">Keep it</a>
            <button type="submit" class="button danger">Yes, cancel it</button>
        </div>
    </form>
</details>
{% endif %}

{% if booking.status == BookingStatus::Confirmed %}
<p class="footnote">{{ booking.describe_change_deadline(now.clone()) }}</p>
{% endif %}
<p class="footnote">This link is private, so keep it to yourself.</p>
<p class="footnote">Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endblock %}
