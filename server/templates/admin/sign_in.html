{% extends "admin/document.html" %}
{% import "admin/fields.html" as fields %}

{% block title %}Sign in{% endblock %}

{% block body %}
<main class="standalone">
    <form class="stack" method="post" novalidate>
        <header>
            <p class="label">Back office</p>
            <h1>Slowlight</h1>
        </header>
        {% if form.get_error("email").is_none() && form.get_error("password").is_none() %}
        {{ fields::summary(form) }}
        {% endif %}
        {{ fields::input(form, "email", "E-mail", kind = "email", autocomplete = "username") }}
        {{ fields::password(form, "password", "Password", "current-password") }}
        <button class="button primary">Sign in</button>
        <p class="caption">Forgot your password? Whoever runs the server can give you a new one.</p>
    </form>
</main>
{% endblock %}
