{% extends "booking/layout.html" %}

{% block title %}Mailbox{% endblock %}

{% block content %}
<h1>Mailbox</h1>
{% for (index, email) in emails.iter().enumerate().rev() %}
<article class="card">
    <div>
        <h2><a href="/dev/mailbox/{{ index }}">{{ email.subject }}</a></h2>
        <p class="muted">
            To {{ email.recipient }} ·
            <a href="/dev/mailbox/{{ index }}/text">Plain text{% if email.invite.is_some() %} and invite{% endif %}</a>
        </p>
    </div>
</article>
{% else %}
<p class="card muted">No e-mail yet. Book a session or apply for the mentorship, then reload this page.</p>
{% endfor %}
<p class="footnote">In development, e-mail is kept here until the server stops. None is delivered.</p>
{% endblock %}
