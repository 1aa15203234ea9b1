{% call fields::section("Entry", "The app sorts each part of the story by date.") %}
    {{ fields::choices(form, "type", "Type", forms::story_entry::TYPES) }}
    {{ fields::input(form, "title", "Title") }}
    {{ fields::input(form, "date", "Date", "When it happened, or first appeared.", "date") }}
    {{ fields::textarea(
        form, "body", "Text",
        "Leave a blank line between paragraphs. Start one with ## and a space for a subheading, or with > and a space for a pull quote.", 14,
    ) }}
    {{ upload_field::image("Picture", "Optional. JPEG, PNG or WebP.") }}
{% endcall %}

{% call fields::section("Source", "For interviews and press. Both are optional.") %}
    {{ fields::input(form, "source_name", "Publication") }}
    {{ fields::input(form, "url", "Link to the original", kind = "url") }}
{% endcall %}
