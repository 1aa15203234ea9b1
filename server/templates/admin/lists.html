{# Controls of a `Listing`. Its rows go in <ul class="list">, each as <li><a class="row">. #}
{% import "admin/parts.html" as parts %}

{# `options` holds (filter, label) pairs. An empty `search_label` leaves the search field out. #}
{% macro toolbar(listing, options, search_label = "") %}
<div class="toolbar">
    <nav class="chips" aria-label="Filters">
        {% for (filter_value, filter_label) in options %}
        <a class="chip" href="{{ listing.query.get_url(filter_value, 1) }}"
            {%- if listing.query.has_filter(filter_value) %} aria-current="true"{% endif %}>{{ filter_label }}</a>
        {% endfor %}
    </nav>
    {% if !search_label.is_empty() %}
    <form class="search" role="search">
        {{ parts::icon("search") }}
        <input type="hidden" name="filter" value="{{ listing.query.filter }}">
        <input type="search" name="search" value="{{ listing.query.search }}" maxlength="200"
            placeholder="{{ search_label }}" aria-label="{{ search_label }}">
    </form>
    {% endif %}
</div>
{% endmacro %}

{% macro paging(listing) %}
{% if listing.get_previous_url().is_some() || listing.get_next_url().is_some() %}
<nav class="paging" aria-label="Pages">
    {% if let Some(url) = listing.get_previous_url() %}<a class="button" rel="prev" href="{{ url }}">Previous</a>{% endif %}
    <span class="muted">Page {{ listing.query.get_page_number() }}</span>
    {% if let Some(url) = listing.get_next_url() %}<a class="button" rel="next" href="{{ url }}">Next</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}
