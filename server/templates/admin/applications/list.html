{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/lists.html" as lists %}
{% import "admin/applications/parts.html" as application_parts %}

{% block title %}Applications{% endblock %}

{% block content %}
{{ parts::header("Applications", "For the six-week mentorship") }}
{{ lists::toolbar(listing, [("", "All"), ("new", "New"), ("reviewed", "Reviewed")]) }}

{% if !listing.rows.is_empty() %}
    {{ application_parts::list(listing.rows) }}
{% else if listing.query.has_filter("") %}
    {{ parts::empty_state("compass", "No applications yet", "Students apply on the app’s Learn tab. You get an e-mail for each one.") }}
{% else %}
    {% call parts::empty_state("compass", "Nothing in this list", "An application is new until you mark it reviewed.") %}
        <a class="button" href="/admin/applications">Show all</a>
    {% endcall %}
{% endif %}
{{ lists::paging(listing) }}
{% endblock %}
