{% extends "booking/layout.html" %}

{% block title %}Test checkout{% endblock %}

{% block content %}
{% match checkout.status %}
{% when CheckoutStatus::Pending %}
<h1>Test checkout</h1>
<form class="card" method="post">
    <div>
        <h2 class="label">Coaching session</h2>
        <p class="amount">{{ checkout.request.price }}</p>
    </div>
    <div class="actions">
        <button type="submit" class="button primary" name="is_approved" value="true">Approve</button>
        <button type="submit" class="button danger" name="is_approved" value="false">Decline</button>
    </div>
</form>
<p class="footnote">This page exists only in development. No money moves.</p>
{% when CheckoutStatus::Approved { .. } %}
<h1>Payment approved</h1>
<p class="card muted">You can close this page and go back to the app.</p>
{% when CheckoutStatus::Declined %}
<h1>Payment declined</h1>
<p class="card muted">Nothing was charged. You can close this page and go back to the app.</p>
{% endmatch %}
{% endblock %}
