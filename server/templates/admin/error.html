{% extends "admin/document.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block body %}
<main class="standalone">
    <div class="stack">
        <header>
            <p class="label">Error {{ status.as_u16() }}</p>
            <h1>{{ heading }}</h1>
            <p class="muted">{{ message }}</p>
        </header>
        <a class="button primary" href="/admin">
            {% if status == StatusCode::UNAUTHORIZED %}Sign in{% else %}Go to the dashboard{% endif %}
        </a>
    </div>
</main>
{% endblock %}
