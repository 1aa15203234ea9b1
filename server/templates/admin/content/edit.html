{% extends "admin/base.html" %}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}
{% import "admin/content/upload_field.html" as upload_field %}

{% block title %}{% if let Some(title) = stored_title %}{{ title }}{% else %}New {{ section.noun }}{% endif %}{% endblock %}

{% block head %}<script type="module" src="/static/admin/content/uploads.js"></script>{% endblock %}

{% block content %}
{% let list_url = section.url() %}
{% if let Some(title) = stored_title %}
    {{ parts::header(title, section.heading, list_url) }}
{% else %}
    {{ parts::header(format!("New {}", self.section.noun), "", list_url) }}
{% endif %}

<form class="stack content-form" method="post" action="{{ list_url }}/{{ id }}" novalidate data-protect-input>
    {{ fields::summary(form) }}
    {{ fields::hidden(form, "revision") }}

    {% match kind %}
    {% when ContentKind::Release %}{% include "admin/content/forms/release.html" %}
    {% when ContentKind::Message %}{% include "admin/content/forms/message.html" %}
    {% when ContentKind::VaultItem %}{% include "admin/content/forms/vault_item.html" %}
    {% when ContentKind::Video %}{% include "admin/content/forms/video.html" %}
    {% when ContentKind::Product %}{% include "admin/content/forms/product.html" %}
    {% when ContentKind::StoryEntry %}{% include "admin/content/forms/story_entry.html" %}
    {% endmatch %}

    {% call fields::section("Publishing", "A draft is seen only here. To take something out of the app, make it a draft again.") %}
        {{ fields::choices(
            form, "status", "Status", [("draft", "Draft"), ("scheduled", "Scheduled"), ("published", "Published")],
        ) }}
        {% let zone_note = shell.describe_time_zone() %}
        <div data-shown-for="scheduled">
            {{ fields::input(form, "scheduled_at", "Publish at", format!("{zone_note}."), "datetime-local") }}
        </div>
        <div data-shown-for="published">
            {{ fields::input(form, "published_at", "In the app since", format!("Empty means from this moment. {zone_note}."), "datetime-local") }}
        </div>
    {% endcall %}

    <div class="form-actions">
        {% if stored_title.is_some() %}<a class="button danger" href="{{ list_url }}/{{ id }}/delete">Delete</a>{% endif %}
        <button class="button primary">Save</button>
    </div>
</form>

{{ upload_field::script_parts() }}
{% endblock %}
