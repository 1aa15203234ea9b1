{% import "admin/parts.html" as parts %}

{% macro link(path, label, icon, count = 0) %}
<a href="/admin{{ path }}" {% if shell.is_in_section(path) %}aria-current="page"{% endif %}>
    {{ parts::icon(icon) }}<span>{{ label }}</span>
    {% if count > 0 %}<span class="count">{{ count }}<span class="visually-hidden"> waiting</span></span>{% endif %}
</a>
{% endmacro %}

{# The sidebar of a wide window. On a phone, More opens it as a sheet. #}
<nav class="menu" id="menu" aria-label="All pages" popover>
    <div class="brand">
        <p>Slowlight <span class="caption">Back office</span></p>
        <button class="icon-button" popovertarget="menu" aria-label="Close">{{ parts::icon("close") }}</button>
    </div>
    {{ link("", "Dashboard", "home") }}
    {{ link("/settings", "Settings", "settings") }}
    <p class="label">Coaching</p>
    {{ link("/calendar", "Calendar", "calendar") }}
    {{ link("/bookings", "Bookings", "people", shell.open_payment_count) }}
    {{ link("/applications", "Applications", "compass", shell.new_application_count) }}
    <p class="label">Content</p>
    {{ link("/content/releases", "Releases", "disc") }}
    {{ link("/content/messages", "Messages", "mail") }}
    {{ link("/content/vault", "Vault", "archive") }}
    {{ link("/content/videos", "Videos", "play-circle") }}
    {{ link("/content/products", "Products", "bag-handle") }}
    {{ link("/content/story", "Story", "book") }}
    <form class="account" method="post" action="/admin/sign-out">
        <span class="caption truncated">{{ shell.editor_email }}</span>
        <button class="icon-button" aria-label="Sign out" title="Sign out">{{ parts::icon("log-out") }}</button>
    </form>
</nav>

<nav class="tab-bar" aria-label="Main pages">
    {{ link("", "Dashboard", "home") }}
    {{ link("/calendar", "Calendar", "calendar") }}
    {{ link("/bookings", "Bookings", "people", shell.open_payment_count) }}
    {{ link("/content/messages", "Messages", "mail") }}
    <button popovertarget="menu">{{ parts::icon("grid") }}<span>More</span></button>
</nav>
