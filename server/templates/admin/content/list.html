{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/lists.html" as lists %}

{% block title %}{{ section.heading }}{% endblock %}

{% block content %}
{% call parts::header(section.heading, section.description) %}
    <a class="button primary" href="{{ section.url() }}/new">{{ parts::icon("add") }}New {{ section.noun }}</a>
{% endcall %}
{{ lists::toolbar(
    listing, [("", "All"), ("published", "Published"), ("scheduled", "Scheduled"), ("draft", "Drafts")], "Search",
) }}

{% if !listing.rows.is_empty() %}
<ul class="list">
    {% for row in listing.rows %}
    <li>
        <a class="row" href="{{ section.url() }}/{{ row.id }}">
            {% if let Some(artwork) = row.artwork %}
            <img class="row-artwork" src="/admin{{ artwork.small_url }}" alt="" loading="lazy">
            {% else %}
            <span class="row-artwork">{{ parts::icon(section.icon_name) }}</span>
            {% endif %}
            <span class="row-text">
                <strong class="truncated">{{ row.title }}</strong>
                <span class="caption truncated">{{ row.caption }}</span>
            </span>
            {% if let Some(time) = row.published_at %}
            <span class="row-detail">{{ shell.time_zone.to_local(**time).strftime("%-d %b %Y, %H:%M") }}</span>
            {% endif %}
            {% match Status::from_publish_time(row.published_at, shell) %}
            {% when Status::Draft %}<span class="badge">Draft</span>
            {% when Status::Scheduled %}<span class="badge warning">Scheduled</span>
            {% when Status::Published %}<span class="badge success published-badge">Published</span>
            {% endmatch %}
            {{ parts::icon("chevron-forward") }}
        </a>
    </li>
    {% endfor %}
</ul>
{% else if listing.query.has_filter("") && listing.query.search.is_empty() && listing.query.get_page_number() == 1 %}
    {% call parts::empty_state(section.icon_name, "Nothing here yet", "What you add stays a draft until you publish it.") %}
        <a class="button" href="{{ section.url() }}/new">Add the first {{ section.noun }}</a>
    {% endcall %}
{% else %}
    {% call parts::empty_state("search", "Nothing found", "Try other words or another filter.") %}
        <a class="button" href="{{ section.url() }}">Show all</a>
    {% endcall %}
{% endif %}
{{ lists::paging(listing) }}
{% endblock %}
