{% import "admin/parts.html" as parts %}

{% let mark_paid_url = format!("/admin/bookings/{}/mark-paid", self.booking.id) %}
<section class="card">
    <div class="section-header">
        <h2>Payment</h2>
        {% match payment.status %}
        {% when PaymentStatus::Pending %}<span class="badge">Not received</span>
        {% when PaymentStatus::Declined %}<span class="badge">Declined</span>
        {% when PaymentStatus::Succeeded | PaymentStatus::RefundPending %}<span class="badge success">Paid</span>
        {% when PaymentStatus::Refunded %}<span class="badge">Refunded</span>
        {% endmatch %}
    </div>
    <p class="readout">{{ payment.price() }}</p>
    <dl class="details">
        <div><dt>Reference</dt><dd>{{ payment.reference }}</dd></div>
        {% if booking.status == BookingStatus::PendingPayment %}
        <div><dt>Due by</dt><dd>{{ shell.time_zone.format_date_time(*payment.deadline_at) }}</dd></div>
        {% endif %}
    </dl>

    {% if booking.status == BookingStatus::PendingPayment %}
        <div class="actions equal">
            {{ parts::post_button(mark_paid_url, "Mark paid", "primary") }}
            <a class="button" href="/admin/bookings/{{ booking.id }}/mark-declined">Mark declined</a>
        </div>
        <p class="caption">Look for the reference in your account. Unless it’s marked paid in time, the booking is cancelled.</p>
    {% else if payment.status == PaymentStatus::RefundPending %}
        {{ parts::post_button(format!("/admin/bookings/{}/mark-refunded", self.booking.id), "Mark refunded", "primary") }}
        <p class="caption">Send the money back first. Marking it refunded tells the student.</p>
    {% else if payment.status == PaymentStatus::Pending || payment.status == PaymentStatus::Declined %}
        {{ parts::post_button(mark_paid_url, "Mark paid") }}
        <p class="caption">If the money arrives after all, mark it paid. The booking stays cancelled and a refund becomes due.</p>
    {% endif %}
</section>
