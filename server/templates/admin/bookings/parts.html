{% import "admin/parts.html" as parts %}

{% macro status_badge(booking) %}
{% if booking.payment_status() == Some(crate::payments::PaymentStatus::RefundPending) %}
    <span class="badge danger">Refund due</span>
{% else if booking.status == crate::bookings::BookingStatus::PendingPayment %}
    <span class="badge warning">{{ booking.status.label() }}</span>
{% else if booking.status == crate::bookings::BookingStatus::Confirmed %}
    <span class="badge success">{{ booking.status.label() }}</span>
{% else %}
    <span class="badge">{{ booking.status.label() }}</span>
{% endif %}
{% endmacro %}

{% macro list(bookings, has_badges = true) %}
<ul class="list">
    {% for booking in bookings %}
    {% let local_start = shell.time_zone.to_local(*booking.starts_at) %}
    <li>
        <a class="row" href="/admin/bookings/{{ booking.id }}">
            {{ parts::date_tile(local_start) }}
            <span class="row-body">
                <span class="row-text">
                    <strong class="truncated">{{ booking.get_student_name() }}</strong>
                    <span class="caption">
                        {{ local_start.strftime("%a %H:%M") }} · {{ booking.kind.label() }}
                        {% if local_start.year() != shell.get_today().year() %} · {{ local_start.year() }}{% endif %}
                        {% if let Some(payment) = booking.payment %}
                        <span class="row-detail">· {{ payment.price() }} · {{ payment.reference }}</span>
                        {% endif %}
                    </span>
                </span>
                {% if has_badges %}{{ status_badge(booking) }}{% endif %}
            </span>
            {{ parts::icon("chevron-forward") }}
        </a>
    </li>
    {% endfor %}
</ul>
{% endmacro %}
