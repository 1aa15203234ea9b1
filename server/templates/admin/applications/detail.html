{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/applications/parts.html" as application_parts %}

{% block title %}{{ application.name }}{% endblock %}

{% block content %}
{{ parts::header(application.name, "Mentorship application", "/admin/applications") }}
<div class="columns">
    <section class="card">
        <h2>Goals</h2>
        <p class="prose">{{ application.goals }}</p>
        {% if let Some(sample_url) = application.sample_url %}
        <div class="list">
            <a class="row" href="{{ sample_url }}" target="_blank">
                <span class="row-artwork">{{ parts::icon("musical-notes") }}</span>
                <span class="row-text">
                    <strong>Their sample</strong>
                    <span class="caption">{{ sample_url }}</span>
                </span>
                {{ parts::icon("open") }}
            </a>
        </div>
        {% endif %}
    </section>

    <section class="card">
        <div class="section-header"><h2>Applicant</h2>{{ application_parts::status_badge(application) }}</div>
        <dl class="details">
            <div><dt>E-mail</dt><dd>{{ application.email }}</dd></div>
            <div><dt>Experience</dt><dd>{{ application.level.label() }}</dd></div>
            <div><dt>Applied</dt><dd>{{ shell.time_zone.format_date_time(*application.created_at) }}</dd></div>
        </dl>
        <div class="actions equal">
            {% if application.status == ApplicationStatus::Submitted %}
            {% let url = format!("/admin/applications/{}/mark-reviewed", self.application.id) %}
            {{ parts::post_button(url, "Mark reviewed", "primary") }}
            {% endif %}
            <a class="button" href="mailto:{{ application.email|urlencode }}">{{ parts::icon("mail") }}Reply</a>
        </div>
    </section>
</div>
{% endblock %}
