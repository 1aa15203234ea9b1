{% import "admin/parts.html" as parts %}

{% macro statistic(count, label, caption, url) %}
<a class="card statistic" href="{{ url }}">
    <span class="label">{{ label }}</span>
    <span class="readout">{{ count }}</span>
    <span class="caption">{{ caption }}</span>
</a>
{% endmacro %}

{% macro section(title, url) %}
<section>
    <div class="section-header">
        <h2>{{ title }}</h2>
        <a class="section-link" href="{{ url }}">See all<span class="visually-hidden">: {{ title }}</span></a>
    </div>
    {{ caller() }}
</section>
{% endmacro %}

{% macro empty_row(icon_name, title, text) %}
<div class="list">
    <p class="row">
        <span class="row-artwork">{{ parts::icon(icon_name) }}</span>
        <span class="row-text"><strong>{{ title }}</strong><span class="caption">{{ text }}</span></span>
    </p>
</div>
{% endmacro %}

{% macro payment_section(title, list_filter, bookings, tone, icon_name) %}
{% if !bookings.is_empty() %}
{% call section(title, "/admin/bookings?filter={}"|format(list_filter)) %}
<ul class="list">
    {% for booking in bookings %}
    <li>
        <a class="row" href="/admin/bookings/{{ booking.id }}">
            <span class="row-artwork {{ tone }}">{{ parts::icon(icon_name) }}</span>
            <span class="row-text">
                <strong class="truncated">{{ booking.get_student_name() }}</strong>
                {% if let Some(payment) = booking.payment %}
                <span class="caption">{{ payment.price() }} · {{ payment.reference }}</span>
                {% endif %}
            </span>
            {{ parts::icon("chevron-forward") }}
        </a>
    </li>
    {% endfor %}
</ul>
{% endcall %}
{% endif %}
{% endmacro %}
