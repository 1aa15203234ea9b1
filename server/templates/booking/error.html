{% extends "booking/layout.html" %}

{% block title %}Your booking{% endblock %}

{% block content %}
{% if error.code() == ErrorCode::NotFound %}
<h1>Booking not found</h1>
<p class="card muted">
    Check that you opened the whole link from your e-mail. A link stops working once you erase your data in the app.
</p>
{% else %}
<h1>That didn’t work</h1>
<p class="card muted">{{ error }} Open the link in your e-mail to see your booking.</p>
{% endif %}
{% endblock %}
