{% import "admin/parts.html" as parts %}

{% macro status_badge(application) %}
{% match application.status %}
{% when ApplicationStatus::Submitted %}<span class="badge info">New</span>
{% when ApplicationStatus::Reviewed %}<span class="badge">Reviewed</span>
{% endmatch %}
{% endmacro %}

{% macro list(applications, has_badges = true) %}
<ul class="list">
    {% for application in applications %}
    <li>
        <a class="row" href="/admin/applications/{{ application.id }}">
            {{ parts::date_tile(shell.time_zone.to_local(*application.created_at)) }}
            <span class="row-body">
                <span class="row-text">
                    <strong class="truncated">{{ application.name }}</strong>
                    <span class="caption truncated">{{ application.level.label() }} · {{ application.goals }}</span>
                </span>
                {% if has_badges %}{{ status_badge(application) }}{% endif %}
            </span>
            {{ parts::icon("chevron-forward") }}
        </a>
    </li>
    {% endfor %}
</ul>
{% endmacro %}
