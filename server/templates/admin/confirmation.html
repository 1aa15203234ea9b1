{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}

{% block title %}{{ question }}{% endblock %}

{% block content %}
<section class="card confirmation">
    <span class="emblem danger">{{ parts::icon("warning") }}</span>
    <h1>{{ question }}</h1>
    <p class="muted">{{ consequence }}</p>
    <form class="actions equal" method="post" action="{{ confirm_url }}">
        <a class="button" href="{{ back_url }}">Go back</a>
        <button class="button danger">{{ confirm_label }}</button>
    </form>
</section>
{% endblock %}
