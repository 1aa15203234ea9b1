{# `name` is the id of a symbol in static/admin/icons.svg. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/admin/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{# The body of a call holds the page's actions. #}
{% macro header(title, subtitle = "", back_url = "") %}
<header class="page-header">
    <div class="page-title">
        {% if !back_url.is_empty() %}
        <a class="icon-button" href="{{ back_url }}" aria-label="Back">{{ icon("chevron-back") }}</a>
        {% endif %}
        <div>
            <h1>{{ title }}</h1>
            {% if !subtitle.is_empty() %}<p class="muted">{{ subtitle }}</p>{% endif %}
        </div>
    </div>
    {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</header>
{% endmacro %}

{# `tone` is info, success, warning or danger. The body of the call is the text. #}
{% macro notice(tone, icon_name, role = "status") %}
<div class="notice {{ tone }}" role="{{ role }}">{{ icon(icon_name) }}<p>{{ caller() }}</p></div>
{% endmacro %}

{# The body of a call holds the next step. #}
{% macro empty_state(icon_name, title, text) %}
<div class="empty-state">
    <span class="emblem">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
    {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{# `date` is a jiff date or zoned time. #}
{% macro date_tile(date) %}
<span class="date-tile">{{ date.strftime("%b") }} <b>{{ date.day() }}</b></span>
{% endmacro %}

{# A button that posts to `url` without asking first. #}
{% macro post_button(url, label, variant = "") %}
<form class="button-form" method="post" action="{{ url }}"><button class="button {{ variant }}">{{ label }}</button></form>
{% endmacro %}
